import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTheme } from '@/constants/theme';
import { calculateTextScale } from '@/constants/typography';
import { useAppStore } from '@/hooks/useAppStore';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { ThemeContext } from '@/hooks/useTheme';

interface Props {
  /** Overrides the phone's font scale. */
  fontScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ fontScale, children }: Props): ReactElement {
  const appearance = useAppStore((state) => state.settings.appearance);
  const isHighContrast = useAppStore((state) => state.settings.highContrast);
  const textSize = useAppStore((state) => state.settings.textSize);
  const systemScheme = useColorScheme();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const reduceMotion = useReduceMotion();

  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const textScale = calculateTextScale(textSize, fontScale ?? window.fontScale);
  const safeWidth = window.width - insets.left - insets.right;
  const theme = useMemo(
    () => createTheme({ isDark, isHighContrast, reduceMotion, textScale, safeWidth }),
    [isDark, isHighContrast, reduceMotion, textScale, safeWidth],
  );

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
