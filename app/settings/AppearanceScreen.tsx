import type { ReactElement } from 'react';

import { DisplaySample } from '@/components/settings/DisplaySample';
import { useSetting } from '@/components/settings/useSetting';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { APPEARANCE_LABELS } from '@/constants/labels';
import { APPEARANCES } from '@/domain/records';

const CHOICES = APPEARANCES.map((value) => ({ value, label: APPEARANCE_LABELS[value] }));

export function AppearanceScreen(): ReactElement {
  const [appearance, setAppearance] = useSetting('appearance');
  return (
    <StackScreen
      title="Appearance"
      introduction="System follows your phone’s own light or dark setting."
    >
      <ChoiceGroup
        label="Appearance"
        choices={CHOICES}
        value={appearance}
        onChange={setAppearance}
        minColumnWidth={96}
      />
      <DisplaySample />
    </StackScreen>
  );
}
