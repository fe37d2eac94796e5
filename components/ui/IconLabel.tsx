import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  icon: IconName;
  label: string;
  variant?: TextVariant;
  color?: string;
  iconColor?: string;
}

/** A small icon before a few words. */
export function IconLabel({
  icon,
  label,
  variant = 'secondary',
  color,
  iconColor,
}: Props): ReactElement {
  const { colors, contentWidth } = useTheme();
  return (
    <Row style={styles.row}>
      <Icon name={icon} color={iconColor ?? color ?? colors.textSecondary} size={21} />
      <AppText variant={variant} color={color} availableWidth={contentWidth - 84}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
});
