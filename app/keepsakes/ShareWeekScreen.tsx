import { type ReactElement, useRef, useState } from 'react';
import type { View } from 'react-native';

import { PICTURES } from '@/components/illustrations/pictures';
import { WeekPostcard } from '@/components/keepsakes/WeekPostcard';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Notice } from '@/components/ui/Notice';
import { Spotlight } from '@/components/ui/Spotlight';
import { StackScreen } from '@/components/ui/StackScreen';
import { DAYS_IN_WEEK, getWeekStart, shiftDate } from '@/domain/dates';
import { listWeekCompletions } from '@/domain/history';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Last week began at most 13 days ago, so both are within the free history. */
const WEEK_CHOICES = [
  { value: 0, label: 'This week' },
  { value: 1, label: 'Last week' },
];

export function ShareWeekScreen(): ReactElement {
  const { sharing } = useServices();
  const history = useAppStore((state) => state.history);
  const today = useAppStore((state) => state.today);
  const [weeksAgo, setWeeksAgo] = useState(0);
  const postcardRef = useRef<View>(null);
  const share = useAsyncAction();

  const weekStart = shiftDate(getWeekStart(today), -weeksAgo * DAYS_IN_WEEK);
  const completions = listWeekCompletions(history, weekStart);
  const hasCompletions = completions.length > 0;

  async function sharePostcard(): Promise<void> {
    if (postcardRef.current)
      await sharing.shareViewAsImage(postcardRef.current, 'My Daylark week.png');
  }

  return (
    <StackScreen
      title="Share my week"
      introduction="Your notes and moods stay private."
      footer={
        hasCompletions && (
          <Button
            label="Share this picture"
            icon="share-outline"
            isBusy={share.isPending}
            onPress={() => share.run(sharePostcard)}
          />
        )
      }
    >
      <ChoiceGroup
        label="Week"
        choices={WEEK_CHOICES}
        value={weeksAgo}
        onChange={setWeeksAgo}
        minColumnWidth={126}
      />
      {share.hasFailed && (
        <Notice
          tone="error"
          message="The picture could not be shared. Check that your phone has free space, then try again."
        />
      )}
      {hasCompletions ? (
        <WeekPostcard ref={postcardRef} weekStart={weekStart} entries={completions} />
      ) : (
        <Spotlight
          picture={PICTURES.seedling}
          title="Nothing to share yet"
          message="Complete an adventure, or choose the other week."
        />
      )}
    </StackScreen>
  );
}
