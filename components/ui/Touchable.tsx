import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useTapGuard } from './TapGuard';

interface Props extends Pick<
  PressableProps,
  'aria-busy' | 'aria-checked' | 'aria-expanded' | 'aria-selected'
> {
  /** The name that a screen reader speaks. */
  label: string;
  role?: Role;
  onPress: () => unknown;
  isDisabled?: boolean;
  /** The control stays in position and may be tapped in quick succession. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function playHaptic(): void {
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  // It rejects on phones without a haptic engine, and the press is shown on screen too.
  feedback.catch(() => {});
}

/** The base of every control: a name, a minimum size, press feedback and the double-tap guard. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isDisabled,
  isRepeatable,
  style,
  ...props
}: Props): ReactElement {
  const { reduceMotion } = useTheme();
  const tapGuard = useTapGuard();

  function handlePress(): void {
    if (tapGuard.isActive()) return;
    if (!isRepeatable) tapGuard.activate();
    playHaptic();
    onPress();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !reduceMotion && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE.minimum, minWidth: TARGET_SIZE.minimum },
  pressed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.97 }] },
});
