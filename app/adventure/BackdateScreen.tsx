import type { ReactElement } from 'react';

import { findAdventure } from '@/catalogue';
import { AdventureRow } from '@/components/adventure/AdventureRow';
import { AdventureSearch } from '@/components/library/AdventureSearch';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import type { Adventure } from '@/domain/adventure';
import { formatWeekdayDate } from '@/domain/formatting';
import { useAppStore } from '@/hooks/useAppStore';

/** "I did this yesterday": chooses the adventure to record for an earlier date. */
export function BackdateScreen({ navigation, route }: ScreenProps<'Backdate'>): ReactElement {
  const { date } = route.params;
  const pick = useAppStore((state) => state.dailyPicks.get(date));
  const pickedAdventure = pick && findAdventure(pick.adventureId);

  function openForm({ id }: Adventure): void {
    navigation.navigate('Complete', { adventureId: id, timing: { backdatedTo: date } });
  }

  return (
    <StackScreen title="What did you do?" introduction={formatWeekdayDate(date)}>
      {pickedAdventure && (
        <Section title="That day’s adventure">
          <AdventureRow adventure={pickedAdventure} onSelect={openForm} />
        </Section>
      )}
      <Section title="Find it in the Library">
        <AdventureSearch onSelect={openForm}>
          <AppText variant="secondary">Type a word or choose a kind to see adventures.</AppText>
        </AdventureSearch>
      </Section>
    </StackScreen>
  );
}
