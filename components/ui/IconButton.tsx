import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDisabled?: boolean;
}

/** One side of a stepper or pager. */
export function IconButton({ label, icon, onPress, isDisabled }: Props): ReactElement {
  const { colors, isHighContrast } = useTheme();
  const borderColor = isHighContrast ? colors.primary : 'transparent';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      isRepeatable
      style={[
        styles.button,
        { borderColor, backgroundColor: `${colors.primary}1F` },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={colors.primary} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE.chip,
    minHeight: TARGET_SIZE.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 2,
  },
  disabled: { opacity: 0.35 },
});
