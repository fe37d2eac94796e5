import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';

import { OwnerConflictDialog } from '@/components/account/OwnerConflictDialog';
import type { RootParams } from '@/constants/routes';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';

import { AccountScreen } from './account/AccountScreen';
import { DeleteAccountScreen } from './account/DeleteAccountScreen';
import { ResetPasswordScreen } from './account/ResetPasswordScreen';
import { SignInScreen } from './account/SignInScreen';
import { SignUpScreen } from './account/SignUpScreen';
import { AdventureScreen } from './adventure/AdventureScreen';
import { BackdateScreen } from './adventure/BackdateScreen';
import { CompleteScreen } from './adventure/CompleteScreen';
import { EditCompletionScreen } from './adventure/EditCompletionScreen';
import { GuideScreen } from './adventure/GuideScreen';
import { PackScreen } from './adventure/PackScreen';
import { JournalScreen } from './keepsakes/JournalScreen';
import { ShareWeekScreen } from './keepsakes/ShareWeekScreen';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { AppearanceScreen } from './settings/AppearanceScreen';
import { DocumentScreen } from './settings/DocumentScreen';
import { HiddenAdventuresScreen } from './settings/HiddenAdventuresScreen';
import { PaywallScreen } from './settings/PaywallScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SpeechRateScreen } from './settings/SpeechRateScreen';
import { SubscriptionScreen } from './settings/SubscriptionScreen';
import { SuitabilityScreen } from './settings/SuitabilityScreen';
import { TextSizeScreen } from './settings/TextSizeScreen';
import { TabNavigator } from './tabs/TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const { colors, isDark, reduceMotion } = useTheme();
  const { reminders } = useServices();
  const isOnboarded = useAppStore((state) => state.deviceSettings.disclaimerAccepted);
  const navigationRef = useNavigationContainerRef<RootParams>();

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [colors.background, isDark]);

  useEffect(() => {
    if (!isOnboarded) return;
    return reminders.subscribeToTaps(() => {
      if (navigationRef.isReady())
        navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });
  }, [isOnboarded, navigationRef, reminders]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: reduceMotion ? 'none' : 'default' }}
      >
        {isOnboarded ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Adventure" component={AdventureScreen} />
            <Stack.Screen name="Guide" component={GuideScreen} />
            <Stack.Screen name="Complete" component={CompleteScreen} />
            <Stack.Screen name="EditCompletion" component={EditCompletionScreen} />
            <Stack.Screen name="Backdate" component={BackdateScreen} />
            <Stack.Screen name="Pack" component={PackScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="ShareWeek" component={ShareWeekScreen} />
            <Stack.Screen name="Journal" component={JournalScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="TextSize" component={TextSizeScreen} />
            <Stack.Screen name="Appearance" component={AppearanceScreen} />
            <Stack.Screen name="SpeechRate" component={SpeechRateScreen} />
            <Stack.Screen name="Suitability" component={SuitabilityScreen} />
            <Stack.Screen name="HiddenAdventures" component={HiddenAdventuresScreen} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            initialParams={{ stepIndex: 0 }}
          />
        )}
        {/* Reachable from Onboarding too. The key closes these screens when it starts or ends. */}
        <Stack.Group navigationKey={String(isOnboarded)}>
          <Stack.Screen name="Document" component={DocumentScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <OwnerConflictDialog />
    </NavigationContainer>
  );
}
