import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Palette } from '@/constants/palettes';
import { RADIUS, SPACE, TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'quiet';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers; it should contain `label`. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(
  variant: ButtonVariant,
  colors: Palette,
): { color: string; container: ViewStyle } {
  const outline = { borderWidth: 2, backgroundColor: colors.surface };
  return {
    primary: { color: colors.onPrimary, container: { backgroundColor: colors.primary } },
    secondary: { color: colors.primary, container: { ...outline, borderColor: colors.primary } },
    danger: { color: colors.danger, container: { ...outline, borderColor: colors.danger } },
    quiet: { color: colors.primary, container: {} },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact,
  isDisabled,
  isBusy,
  isRepeatable,
  style,
}: ButtonProps): ReactElement {
  const { colors, contentWidth, isStacked } = useTheme();
  const isFullSize = !isCompact && variant !== 'quiet';
  const { color, container } = getVariantColors(variant, colors);
  // At the largest text sizes a long label needs the icon's space.
  const visibleIcon = isStacked && label.length > 6 ? undefined : icon;

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      style={[
        styles.button,
        isFullSize && styles.fullSize,
        container,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <Gradient colors={[colors.primary, colors.primaryGradientEnd]} />}
      {isBusy && !isStacked && <ActivityIndicator aria-hidden color={color} />}
      {visibleIcon && !isBusy && <Icon name={visibleIcon} color={color} />}
      <AppText
        variant={isFullSize ? 'button' : 'chip'}
        color={color}
        isCentered
        availableWidth={contentWidth - 72}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    maxWidth: '100%',
    overflow: 'hidden',
  },
  fullSize: { minHeight: TARGET_SIZE.button },
  disabled: { opacity: 0.45 },
});
