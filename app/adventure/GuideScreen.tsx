import { type ReactElement, useState } from 'react';

import { getAdventure } from '@/catalogue/getAdventure';
import { LockedPackScreen } from '@/components/adventure/LockedPackScreen';
import { SpeechNotice } from '@/components/adventure/SpeechNotice';
import { Scene } from '@/components/illustrations/Scene';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Grid } from '@/components/ui/Layout';
import { List, SwitchRow } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/StackScreen';
import { StepProgress } from '@/components/ui/StepProgress';
import type { ScreenProps } from '@/constants/routes';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useAppStore } from '@/hooks/useAppStore';
import { useKeepAwakeWhileFocused } from '@/hooks/useKeepAwakeWhileFocused';
import { useReadAloud } from '@/hooks/useReadAloud';
import { useTheme } from '@/hooks/useTheme';
import { selectIsAdventureLocked } from '@/store/selectors';

export function GuideScreen({ navigation, route }: ScreenProps<'Guide'>): ReactElement {
  const { adventureId, startedOn } = route.params;
  const adventure = getAdventure(adventureId);
  const { title, kind, illustrationId, safetyNote, steps } = adventure;
  const { colors, isStacked } = useTheme();
  const announce = useAnnounce();
  const readAloud = useReadAloud();
  const isLocked = useAppStore((state) => selectIsAdventureLocked(state, adventure));
  // Step 0 is the safety line.
  const firstStepNumber = safetyNote ? 0 : 1;
  const [stepNumber, setStepNumber] = useState(firstStepNumber);
  const [isVoiceOn, setIsVoiceOn] = useState(false);
  useKeepAwakeWhileFocused();

  if (isLocked) return <LockedPackScreen />;

  const getText = (number: number): string => [safetyNote, ...steps][number] ?? '';
  const getLabel = (number: number): string =>
    number === 0 ? 'Safety first' : `Step ${number} of ${steps.length}`;
  const speakStep = (number: number): Promise<void> => readAloud.speak([getText(number)]);

  function showStep(number: number): void {
    setStepNumber(number);
    if (isVoiceOn) return void speakStep(number);
    readAloud.stop();
    announce(`${getLabel(number)}. ${getText(number)}`);
  }

  function changeVoice(isOn: boolean): void {
    setIsVoiceOn(isOn);
    if (isOn) void speakStep(stepNumber);
    else readAloud.stop();
  }

  const footer = (
    <Grid minColumnWidth={126}>
      <Button
        label="Previous"
        variant="secondary"
        isDisabled={stepNumber === firstStepNumber}
        onPress={() => showStep(stepNumber - 1)}
      />
      {stepNumber < steps.length ? (
        <Button label="Next" icon="arrow-forward" onPress={() => showStep(stepNumber + 1)} />
      ) : (
        <Button
          label="Finish"
          icon="checkmark"
          onPress={() => navigation.navigate('Complete', { adventureId, timing: { startedOn } })}
        />
      )}
    </Grid>
  );

  return (
    <StackScreen
      action={<AppText variant="label">{getLabel(stepNumber)}</AppText>}
      footer={footer}
      scrollKey={stepNumber}
    >
      <StepProgress stepCount={steps.length} filledCount={stepNumber} />
      {/* At the largest text sizes the scene and the title would push the step out of sight. */}
      <Card
        banner={!isStacked && <Scene kind={kind} illustrationId={illustrationId} height={140} />}
      >
        <AppText variant="secondary" headingLevel={1} maxScale={1.4}>
          {title}
        </AppText>
        <FadeIn contentKey={stepNumber}>
          <AppText
            variant="instruction"
            color={stepNumber === 0 ? colors.warningText : colors.text}
          >
            {getText(stepNumber)}
          </AppText>
        </FadeIn>
        <Button
          label="Say it again"
          icon="volume-high"
          variant="secondary"
          onPress={() => speakStep(stepNumber)}
        />
      </Card>
      <List>
        <SwitchRow
          icon="chatbubble-ellipses"
          title="Speak each step"
          isOn={isVoiceOn}
          onChange={changeVoice}
        />
      </List>
      <SpeechNotice readAloud={readAloud} />
    </StackScreen>
  );
}
