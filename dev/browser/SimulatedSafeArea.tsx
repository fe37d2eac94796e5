import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const TABLET_MIN_SIDE = 600;
const NOTCHED_PHONE_MIN_HEIGHT = 780;

function getInsets(width: number, height: number): EdgeInsets {
  const sides = { left: 0, right: 0 };
  if (Math.min(width, height) >= TABLET_MIN_SIDE) return { ...sides, top: 24, bottom: 20 };
  if (height >= NOTCHED_PHONE_MIN_HEIGHT) return { ...sides, top: 47, bottom: 34 };
  return { ...sides, top: 20, bottom: 0 };
}

/** Gives the preview the insets of a device the size of the window; a browser's own are zero. */
export function SimulatedSafeArea({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useMemo(() => getInsets(width, height), [width, height]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
