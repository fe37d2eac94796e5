import type { ReactElement } from 'react';

import { SpeechNotice } from '@/components/adventure/SpeechNotice';
import { useSetting } from '@/components/settings/useSetting';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPEECH_RATES } from '@/constants/labels';
import { useReadAloud } from '@/hooks/useReadAloud';

const SAMPLE = ['This is how Daylark will read your adventure to you.'];

export function SpeechRateScreen(): ReactElement {
  const [speechRate, setSpeechRate] = useSetting('speechRate');
  const readAloud = useReadAloud();

  function changeRate(rate: number): void {
    void setSpeechRate(rate);
    void readAloud.speak(SAMPLE, rate);
  }

  return (
    <StackScreen title="Read-aloud speed" introduction="Choose a speed to hear it.">
      <ChoiceGroup
        label="Read-aloud speed"
        choices={SPEECH_RATES}
        value={speechRate}
        onChange={changeRate}
      />
      <Button
        label="Hear a sample"
        icon="volume-high"
        variant="secondary"
        onPress={() => readAloud.speak(SAMPLE)}
      />
      <SpeechNotice readAloud={readAloud} />
    </StackScreen>
  );
}
