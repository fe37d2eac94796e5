import { type ReactElement, useState } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { reportSaveFailure } from '@/components/ui/showToast';
import { Spotlight } from '@/components/ui/Spotlight';
import { EFFORT_CHOICES } from '@/constants/labels';
import type { Effort } from '@/domain/adventure';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppContext, useAppStore } from '@/hooks/useAppStore';
import { selectSwappedAdventure, selectTodayAdventure } from '@/store/selectors';
import type { PickResult } from '@/store/slices/pickSlice';

import { AdventureCard } from './AdventureCard';

const NONE_LEFT_TITLE = 'Nothing else fits';
const NONE_LEFT_MESSAGE =
  'The rest at this effort are hidden, or do not match what suits you. Try another effort, or change those choices.';

/** Today before its completion: the card and the effort chips. */
export function TodayOffer(): ReactElement {
  const { store } = useAppContext();
  const navigation = useAppNavigation();
  const announce = useAnnounce();
  const adventure = useAppStore(selectTodayAdventure);
  const canUndoSwap = useAppStore((state) => selectSwappedAdventure(state) !== null);
  const pickFailure = useAppStore((state) => state.pickFailure);
  const [isNoneLeftShown, setIsNoneLeftShown] = useState(false);
  const { changeEffort, ensureTodayPick, swapAdventure, undoSwap } = store.getState();

  async function announcePickResult(change: Promise<PickResult>): Promise<void> {
    const result = await change;
    if (result === 'noneEligible') setIsNoneLeftShown(true);
    const title = selectTodayAdventure(store.getState())?.title;
    if (result === 'changed' && title) announce(`Today’s adventure is now ${title}`);
  }

  function changePick(change: Promise<PickResult>): void {
    void reportSaveFailure(announcePickResult(change));
  }

  function openSuitability(): void {
    setIsNoneLeftShown(false);
    navigation.navigate('Suitability');
  }

  return (
    <>
      {adventure && (
        <Column gap="xxs">
          <AdventureCard
            adventure={adventure}
            onStart={() => navigation.navigate('Adventure', { adventureId: adventure.id })}
            onSwap={() => changePick(swapAdventure())}
          />
          {canUndoSwap && (
            <Button
              label="Back to the last one"
              icon="arrow-undo-outline"
              variant="quiet"
              onPress={() => changePick(undoSwap())}
            />
          )}
        </Column>
      )}
      {!adventure && pickFailure === 'noneEligible' && (
        <Card>
          <Spotlight
            picture={PICTURES.telescope}
            title={NONE_LEFT_TITLE}
            message={NONE_LEFT_MESSAGE}
          >
            <Button label="What suits me" onPress={openSuitability} />
          </Spotlight>
        </Card>
      )}
      {!adventure && pickFailure === 'writeFailed' && (
        <Card>
          <Spotlight
            picture={PICTURES.toolbox}
            isAlert
            title="Today’s adventure could not be saved"
            message="Nothing was lost. Check that your phone has free space, then try again."
          >
            <Button label="Try again" onPress={ensureTodayPick} />
          </Spotlight>
        </Card>
      )}
      <Section title="How much energy today?">
        <ChoiceGroup<Effort | undefined>
          label="Effort today"
          choices={EFFORT_CHOICES}
          value={adventure?.effort}
          onChange={(effort) => effort && changePick(changeEffort(effort))}
          minColumnWidth={112}
        />
      </Section>
      {isNoneLeftShown && (
        <Dialog
          title={NONE_LEFT_TITLE}
          message={NONE_LEFT_MESSAGE}
          cancelLabel="Not now"
          onCancel={() => setIsNoneLeftShown(false)}
        >
          <Button label="What suits me" onPress={openSuitability} />
        </Dialog>
      )}
    </>
  );
}
