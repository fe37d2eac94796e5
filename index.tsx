import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { createAccountServices } from '@/services/createAccountServices';
import { createPhoneServices } from '@/services/createPhoneServices';
import { readReleaseConfig } from '@/services/readReleaseConfig';
import { createAppStore } from '@/store/createAppStore';

const { firebaseOptions, apiUrl } = readReleaseConfig();
const firebaseAuth = initializeAuth(initializeApp(firebaseOptions, 'daylark'), {
  persistence: getReactNativePersistence(AsyncStorage),
});
const services = { ...createPhoneServices(), ...createAccountServices(firebaseAuth, apiUrl) };
const store = createAppStore(services);

function Root(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App store={store} services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
