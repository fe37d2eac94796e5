import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdventure } from '@/catalogue/getAdventure';
import { AdventureFacts } from '@/components/adventure/AdventureFacts';
import { AdventureOptions } from '@/components/adventure/AdventureOptions';
import { AdventureScene } from '@/components/adventure/AdventureScene';
import { HowToLink } from '@/components/adventure/HowToLink';
import { LockedPackScreen } from '@/components/adventure/LockedPackScreen';
import { MaterialList } from '@/components/adventure/MaterialList';
import { SpeechNotice } from '@/components/adventure/SpeechNotice';
import { StepList } from '@/components/adventure/StepList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { reportSaveFailure } from '@/components/ui/showToast';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS } from '@/constants/theme';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useAppStore } from '@/hooks/useAppStore';
import { useReadAloud } from '@/hooks/useReadAloud';
import { useTheme } from '@/hooks/useTheme';
import {
  selectIsAdventureLocked,
  selectIsTodayDone,
  selectTodayAdventure,
} from '@/store/selectors';

export function AdventureScreen({ navigation, route }: ScreenProps<'Adventure'>): ReactElement {
  const adventure = getAdventure(route.params.adventureId);
  const { id: adventureId, title, why, safetyNote, materials, steps, howToUrl } = adventure;
  const { cardStyle, colors } = useTheme();
  const announce = useAnnounce();
  const readAloud = useReadAloud();
  const [startedOn] = useState(useAppStore((state) => state.today));
  const isLocked = useAppStore((state) => selectIsAdventureLocked(state, adventure));
  const chooseAdventure = useAppStore((state) => state.chooseAdventure);
  // Fixed at opening, so that neither midnight nor hiding the adventure changes the main button.
  const [isTodayPick] = useState(useAppStore(selectTodayAdventure)?.id === adventureId);
  const canChoose = !useAppStore(selectIsTodayDone) && !isTodayPick;

  if (isLocked) return <LockedPackScreen />;

  const introduction = [title, why, ...(safetyNote ? [safetyNote] : [])];
  const { utteranceIndex } = readAloud;
  const isSpeaking = utteranceIndex !== null;

  function startReading(): void {
    void readAloud.speak([
      ...introduction,
      ...steps.map((step, index) => `Step ${index + 1}. ${step}`),
    ]);
  }

  async function chooseForToday(): Promise<void> {
    await chooseAdventure(adventure);
    announce(`Today’s adventure is now ${title}`);
    navigation.popTo('Tabs', { screen: 'Today' });
  }

  const readAloudButton = (
    <Button
      label={isSpeaking ? 'Stop reading' : 'Read aloud'}
      icon={isSpeaking ? 'stop' : 'volume-high'}
      variant="secondary"
      isCompact
      onPress={isSpeaking ? readAloud.stop : startReading}
    />
  );
  const footer = (
    <>
      {canChoose && (
        <Button
          label="Do this today"
          icon="sunny"
          onPress={() => reportSaveFailure(chooseForToday())}
        />
      )}
      <Button
        label="Mark complete"
        icon="checkmark"
        variant={canChoose ? 'quiet' : 'primary'}
        onPress={() => navigation.navigate('Complete', { adventureId, timing: { startedOn } })}
      />
    </>
  );

  return (
    <StackScreen action={readAloudButton} footer={footer}>
      <SpeechNotice readAloud={readAloud} />
      <View style={[styles.scene, cardStyle]}>
        <AdventureScene adventure={adventure} />
      </View>
      <Column gap="xs">
        <AppText variant="cardTitle" headingLevel={1}>
          {title}
        </AppText>
        <AdventureFacts adventure={adventure} hasSuitability />
        <AppText color={colors.textSecondary}>{why}</AppText>
      </Column>
      {safetyNote && <Notice tone="warning" icon="shield-checkmark" message={safetyNote} />}
      {materials.length > 0 && <MaterialList materials={materials} />}
      <Button
        label="Guide me step by step"
        icon="play"
        variant="secondary"
        onPress={() => navigation.navigate('Guide', { adventureId, startedOn })}
      />
      <StepList
        adventure={adventure}
        spokenStepIndex={isSpeaking ? utteranceIndex - introduction.length : null}
      />
      {howToUrl && <HowToLink url={howToUrl} isVideo={adventure.howToFormat === 'video'} />}
      <AdventureOptions adventure={adventure} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', borderRadius: RADIUS.card },
});
