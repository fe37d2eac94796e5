import { createContext, useContext } from 'react';

import type { Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('ThemeContext has no provider');
  return theme;
}
