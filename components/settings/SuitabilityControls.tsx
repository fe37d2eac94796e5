import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { List, SwitchRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { EFFORT_CHOICES } from '@/constants/labels';
import type { Effort } from '@/domain/adventure';

import { useSetting } from './useSetting';

const EFFORT_DESCRIPTIONS: Record<Effort, string> = {
  gentle: 'Easy does it: 5 to 15 minutes.',
  steady: 'A little more: 15 to 30 minutes.',
  challenge: 'A real stretch: 25 to 60 minutes.',
};

export function SuitabilityControls(): ReactElement {
  const [defaultEffort, setDefaultEffort] = useSetting('defaultEffort');
  const [seatedOnly, setSeatedOnly] = useSetting('seatedOnly');
  const [atHomeOnly, setAtHomeOnly] = useSetting('atHomeOnly');

  return (
    <>
      <Section title="Each day starts at">
        <ChoiceGroup
          label="Default effort"
          choices={EFFORT_CHOICES}
          value={defaultEffort}
          onChange={setDefaultEffort}
          minColumnWidth={112}
        />
        <AppText variant="secondary">{EFFORT_DESCRIPTIONS[defaultEffort]}</AppText>
      </Section>
      <Section title="Only suggest">
        <List>
          <SwitchRow
            icon="accessibility"
            title="Things I can do sitting down"
            isOn={seatedOnly}
            onChange={setSeatedOnly}
          />
          <SwitchRow
            icon="home"
            title="Things I can do at home"
            isOn={atHomeOnly}
            onChange={setAtHomeOnly}
          />
        </List>
      </Section>
    </>
  );
}
