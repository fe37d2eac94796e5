import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { List, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { reportSaveFailure } from '@/components/ui/showToast';
import type { Adventure } from '@/domain/adventure';
import { useAppContext, useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { selectIsTodayDone, selectTodayAdventure } from '@/store/selectors';

function buildInvitation({ title, why, minutes }: Adventure): string {
  return `Would you like to try this with me? “${title}”. ${why} It takes about ${minutes} minutes.`;
}

/** Invite someone, and Don’t suggest this again. */
export function AdventureOptions({ adventure }: { adventure: Adventure }): ReactElement {
  const { store, services } = useAppContext();
  const isHidden = useAppStore((state) => state.hiddenAdventureIds.has(adventure.id));
  const sharing = useAsyncAction();
  const [undoState, setUndoState] = useState<{ wasTodayPick: boolean } | null>(null);

  async function hideAdventure(): Promise<void> {
    const state = store.getState();
    setUndoState({
      wasTodayPick: !selectIsTodayDone(state) && selectTodayAdventure(state)?.id === adventure.id,
    });
    await state.setAdventureHidden(adventure.id, true);
  }

  async function unhideAdventure(): Promise<void> {
    await store.getState().setAdventureHidden(adventure.id, false);
    if (undoState?.wasTodayPick) await store.getState().chooseAdventure(adventure);
    setUndoState(null);
  }

  return (
    <Column>
      <List>
        <ListRow
          icon="paper-plane"
          title="Invite someone"
          isBusy={sharing.isPending}
          onPress={() => sharing.run(() => services.sharing.shareText(buildInvitation(adventure)))}
        />
        {!isHidden && (
          <ListRow
            icon="eye-off"
            title="Don’t suggest this again"
            onPress={() => reportSaveFailure(hideAdventure())}
          />
        )}
      </List>
      {sharing.hasFailed && (
        <Notice tone="error" message="Your phone could not open sharing. Please try again." />
      )}
      {isHidden && (
        <Notice
          icon="eye-off"
          message={`Daylark will not suggest this again.${undoState?.wasTodayPick ? ' A new adventure is waiting on Today.' : ''}`}
          isAlert={undoState !== null}
        >
          <Button
            label={undoState ? 'Undo' : 'Suggest it again'}
            variant="secondary"
            isCompact
            onPress={() => reportSaveFailure(unhideAdventure())}
          />
        </Notice>
      )}
    </Column>
  );
}
