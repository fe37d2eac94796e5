import type { ReactElement } from 'react';
import { type ImageSourcePropType, type Role, StyleSheet, View } from 'react-native';

import type { KindColors } from '@/constants/palettes';
import { RADIUS, SPACE, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Picture } from './Picture';
import { Touchable } from './Touchable';

export interface ChipContent {
  label: string;
  description?: string;
  icon?: IconName;
  picture?: ImageSourcePropType;
  /** Replaces the theme's text scale for `label`. */
  textScale?: number;
}

interface Props extends ChipContent {
  role: Extract<Role, 'radio' | 'checkbox' | 'button'>;
  isSelected: boolean;
  onPress: () => unknown;
  accessibilityLabel?: string;
  /** For a button that opens a panel. */
  isExpanded?: boolean;
  tint?: KindColors;
}

const SELECTED_BORDER_WIDTH = 3;

/** A choice. Selection shows as a heavier border and a tick, never as colour alone. */
export function Chip({
  label,
  description,
  icon,
  picture,
  textScale,
  role,
  isSelected,
  onPress,
  accessibilityLabel,
  isExpanded,
  tint,
}: Props): ReactElement {
  const { colors, isHighContrast } = useTheme();
  const color = tint?.text ?? (isSelected ? colors.primary : colors.text);
  const unselectedBorderWidth = isHighContrast ? 2 : 1;
  const borderWidth = isSelected ? SELECTED_BORDER_WIDTH : unselectedBorderWidth;
  const frame = {
    borderWidth,
    // The padding gives way to the border, so that selection moves nothing.
    paddingVertical: SPACE.sm - borderWidth,
    paddingHorizontal: (picture ? SPACE.xxs : SPACE.xs) - borderWidth,
    borderColor: isSelected ? color : (tint?.fill ?? colors.controlBorder),
    backgroundColor: tint?.surface ?? (isSelected ? colors.surfaceMuted : colors.surface),
  };

  return (
    <Touchable
      role={role}
      label={accessibilityLabel ?? [label, description].filter(Boolean).join(', ')}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-expanded={isExpanded}
      onPress={onPress}
      isRepeatable={role !== 'button'}
      style={[styles.chip, frame]}
    >
      <Column gap="xxs" style={styles.content}>
        {picture && <Picture source={picture} size={44} />}
        <Row style={styles.labelRow}>
          {icon && <Icon name={icon} color={color} size={22} />}
          <AppText
            variant={picture ? 'label' : 'chip'}
            color={color}
            textScale={textScale}
            isCentered
          >
            {label}
          </AppText>
        </Row>
        {description && (
          <AppText variant="secondary" isCentered>
            {description}
          </AppText>
        )}
      </Column>
      {isSelected && (
        <View style={[styles.badge, { backgroundColor: color, borderColor: colors.surface }]}>
          <Icon name="checkmark-sharp" color={colors.surface} size={16} isFixedSize />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: TARGET_SIZE.chip,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  content: { alignItems: 'center' },
  labelRow: { maxWidth: '100%' },
  badge: {
    position: 'absolute',
    top: -12,
    right: -8,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
});
