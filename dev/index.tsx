import { registerRootComponent } from 'expo';
import { Fragment, type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { exposeEnvironment } from './browser/exposeEnvironment';
import { SimulatedSafeArea } from './browser/SimulatedSafeArea';
import { createDevEnvironment, type DevEnvironment } from './createDevEnvironment';
import { DevApp } from './DevApp';

// Created outside React, because Fast Refresh reruns effects and Firebase initialises only once.
const pendingEnvironment = createDevEnvironment();
void pendingEnvironment.then(exposeEnvironment);
const InsetsOverride = Platform.OS === 'web' ? SimulatedSafeArea : Fragment;

function Root(): ReactElement {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);

  useEffect(() => {
    void pendingEnvironment.then(setEnvironment);
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <InsetsOverride>{environment && <DevApp {...environment} />}</InsetsOverride>
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
