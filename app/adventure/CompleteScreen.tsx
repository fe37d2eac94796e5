import { type ReactElement, useState } from 'react';

import { getAdventure } from '@/catalogue/getAdventure';
import { ReflectionForm } from '@/components/completion/ReflectionForm';
import { MILESTONE_PICTURES } from '@/components/illustrations/pictures';
import { showToast } from '@/components/ui/showToast';
import { MILESTONE_LABELS } from '@/constants/labels';
import type { ScreenProps } from '@/constants/routes';
import { type DateKey, toDateKey } from '@/domain/dates';
import type { MilestoneType } from '@/domain/records';
import { type Reflection, resolveCompletionDate } from '@/domain/reflection';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useAppStore, useServices } from '@/hooks/useAppStore';

const MIDNIGHT_MESSAGE = 'You began before midnight, so yesterday has the tick.';

function showSaveToast(
  milestoneTypes: readonly MilestoneType[],
  hasCrossedMidnight: boolean,
): void {
  const lastType = milestoneTypes.at(-1);
  if (lastType) {
    const labels = milestoneTypes.map((type) => MILESTONE_LABELS[type]).join(' and ');
    showToast({
      title: 'Milestone reached',
      message: `${labels}. ${hasCrossedMidnight ? MIDNIGHT_MESSAGE : 'Well done!'}`,
      picture: MILESTONE_PICTURES[lastType],
    });
  } else if (hasCrossedMidnight) {
    showToast({ title: 'Saved for yesterday', message: MIDNIGHT_MESSAGE });
  }
}

export function CompleteScreen({ navigation, route }: ScreenProps<'Complete'>): ReactElement {
  const { adventureId, timing } = route.params;
  const adventure = getAdventure(adventureId);
  const { generateId, getNow } = useServices();
  const announce = useAnnounce();
  const completeAdventure = useAppStore((state) => state.completeAdventure);
  const [id] = useState(generateId);
  const [openedAt] = useState(getNow);
  const isBackdated = 'backdatedTo' in timing;

  function getCompletionDate(): DateKey {
    if (isBackdated) return timing.backdatedTo;
    // Detail may have been open for days, so the form's own opening counts as a start too.
    return resolveCompletionDate(resolveCompletionDate(timing.startedOn, openedAt), getNow());
  }

  async function saveCompletion(reflection: Reflection): Promise<void> {
    const date = getCompletionDate();
    const milestoneTypes = await completeAdventure({ id, date, adventure, reflection });
    announce('Saved');
    showSaveToast(milestoneTypes, !isBackdated && date !== toDateKey(getNow()));
  }

  return (
    <ReflectionForm
      title={adventure.title}
      kind={adventure.kind}
      illustrationId={adventure.illustrationId}
      initialReflection={{ mood: null, enjoyed: null, minutes: adventure.minutes, note: '' }}
      onSave={saveCompletion}
      onSaved={() => navigation.popTo('Tabs', { screen: isBackdated ? 'Calendar' : 'Today' })}
    />
  );
}
