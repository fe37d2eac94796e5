import type { ReactElement } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { WelcomeHeader } from '@/components/onboarding/WelcomeHeader';
import { DocumentSections } from '@/components/settings/DocumentSections';
import { ReminderControls } from '@/components/settings/ReminderControls';
import { SuitabilityControls } from '@/components/settings/SuitabilityControls';
import { TextSizeChooser } from '@/components/settings/TextSizeChooser';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { reportSaveFailure } from '@/components/ui/showToast';
import { Spotlight } from '@/components/ui/Spotlight';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { useAppStore } from '@/hooks/useAppStore';

export const REMINDER_STEP_INDEX = 2;

const STEPS = [
  <>
    <WelcomeHeader />
    <Section title="Which is easiest to read?">
      <TextSizeChooser />
    </Section>
  </>,
  <>
    <Spotlight picture={PICTURES.compass} headingLevel={1} title="What suits you?" />
    <SuitabilityControls />
  </>,
  <>
    <Spotlight
      picture={PICTURES.bell}
      headingLevel={1}
      title="A gentle reminder?"
      message="One a day, and none once your adventure is done."
    />
    <ReminderControls />
  </>,
  <>
    <Spotlight picture={PICTURES.stethoscope} headingLevel={1} title="Before you begin" />
    <DocumentSections documentId="disclaimer" />
  </>,
];

/** Each step is its own stack entry, so that Android Back and the iOS swipe return one step. */
export function OnboardingScreen({ navigation, route }: ScreenProps<'Onboarding'>): ReactElement {
  const { stepIndex } = route.params;
  const acceptDisclaimer = useAppStore((state) => state.acceptDisclaimer);
  const isSignedIn = useAppStore((state) => state.user !== null);
  const stepLabel = `Step ${stepIndex + 1} of ${STEPS.length}`;
  const mainButton =
    stepIndex === STEPS.length - 1 ? (
      <Button
        label="I understand"
        icon="checkmark"
        onPress={() => reportSaveFailure(acceptDisclaimer())}
      />
    ) : (
      <Button
        label="Continue"
        icon="arrow-forward"
        onPress={() => navigation.push('Onboarding', { stepIndex: stepIndex + 1 })}
      />
    );

  if (stepIndex === 0) {
    const footer = (
      <>
        {mainButton}
        {!isSignedIn && (
          <Button
            label="I already have an account"
            variant="quiet"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </>
    );
    return (
      <Screen isCentered footer={footer}>
        {STEPS[stepIndex]}
        <AppText variant="secondary" isCentered>
          {stepLabel}
        </AppText>
      </Screen>
    );
  }
  return (
    <StackScreen action={<AppText variant="label">{stepLabel}</AppText>} footer={mainButton}>
      {isSignedIn && stepIndex === REMINDER_STEP_INDEX && (
        <Notice icon="cloud-done" message="You are signed in. Nearly there." isAlert />
      )}
      {STEPS[stepIndex]}
    </StackScreen>
  );
}
