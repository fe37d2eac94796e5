import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTheme } from '@/constants/theme';
import { calculateTextScale } from '@/constants/typography';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { ThemeContext } from '@/hooks/useTheme';

interface Props {
  /** Overrides the phone's font scale. */
  fontScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ fontScale: fontScaleOverride, children }: Props): ReactElement {
  const appearance = useAppStore((state) => state.settings.appearance);
  const isHighContrast = useAppStore((state) => state.settings.highContrast);
  const textSize = useAppStore((state) => state.settings.textSize);
  const { setNativeAppearance } = useServices();
  const systemScheme = useColorScheme();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const reduceMotion = useReduceMotion();

  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const fontScale = fontScaleOverride ?? window.fontScale;
  const textScale = calculateTextScale(textSize, fontScale);
  const safeWidth = window.width - insets.left - insets.right;
  const theme = useMemo(
    () => createTheme({ isDark, isHighContrast, reduceMotion, fontScale, textScale, safeWidth }),
    [isDark, isHighContrast, reduceMotion, fontScale, textScale, safeWidth],
  );

  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme.colors.background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
