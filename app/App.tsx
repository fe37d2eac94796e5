import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { AnnounceProvider } from '@/components/ui/AnnounceProvider';
import { TapGuardProvider } from '@/components/ui/TapGuard';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { AppContext, type AppContextValue } from '@/hooks/useAppStore';

import { ErrorBoundary } from './ErrorBoundary';
import { LoadingScreen } from './LoadingScreen';
import { RootNavigator } from './RootNavigator';

void preventAutoHideAsync();

const FONTS = { Inter_400Regular, Outfit_600SemiBold, Outfit_700Bold, ...Ionicons.font };

interface Props extends AppContextValue {
  /** Overrides the phone's font scale. */
  fontScale?: number;
}

/** The whole app. The entry point supplies the safe-area provider. */
export function App({ store, services, fontScale }: Props): ReactElement | null {
  const context = useMemo(() => ({ store, services }), [store, services]);
  const loadStatus = useStore(store, (state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const areFontsSettled = areFontsLoaded || fontError !== null;
  useAppLifecycle(context);

  useEffect(() => {
    if (areFontsSettled && loadStatus !== 'loading') hideSplashScreen();
  }, [areFontsSettled, loadStatus]);

  if (!areFontsSettled) return null;
  return (
    <AppContext value={context}>
      <ThemeProvider fontScale={fontScale}>
        <AnnounceProvider>
          <TapGuardProvider>
            <ErrorBoundary>
              {loadStatus === 'ready' ? <RootNavigator /> : <LoadingScreen />}
            </ErrorBoundary>
            <ToastHost />
          </TapGuardProvider>
        </AnnounceProvider>
      </ThemeProvider>
    </AppContext>
  );
}
