import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { List, ListBlock, SwitchRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Pager } from '@/components/ui/Pager';
import { reportSaveFailure } from '@/components/ui/showToast';
import { formatHour } from '@/domain/formatting';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useSetting } from './useSetting';

const HOURS_IN_DAY = 24;

export function ReminderControls(): ReactElement {
  const { reminders } = useServices();
  const reminderOn = useAppStore((state) => state.deviceSettings.reminderOn);
  const failure = useAppStore((state) => state.reminderFailure);
  const setReminderOn = useAppStore((state) => state.setReminderOn);
  const refreshReminder = useAppStore((state) => state.refreshReminder);
  const [hour, setHour] = useSetting('reminderHour');
  const opening = useAsyncAction();

  return (
    <>
      <List>
        <SwitchRow
          icon="notifications"
          title="Daily reminder"
          detail={reminderOn ? `Around ${formatHour(hour)}` : 'Off'}
          isOn={reminderOn}
          onChange={(isOn) => reportSaveFailure(setReminderOn(isOn))}
        />
        <ListBlock>
          <Pager
            value={formatHour(hour)}
            previousLabel="Earlier reminder"
            nextLabel="Later reminder"
            onPrevious={() => setHour((hour + HOURS_IN_DAY - 1) % HOURS_IN_DAY)}
            onNext={() => setHour((hour + 1) % HOURS_IN_DAY)}
          />
        </ListBlock>
      </List>
      {failure === 'permissionDenied' && (
        <Notice
          tone="warning"
          icon="notifications-off"
          isAlert
          title="Your phone is blocking reminders"
          message="In your phone’s settings, allow notifications for Daylark. Then come back and turn the reminder on."
        >
          {!opening.hasFailed && (
            <Button
              label="Open phone settings"
              variant="secondary"
              isCompact
              onPress={() => opening.run(() => reminders.openSystemSettings())}
            />
          )}
        </Notice>
      )}
      {failure === 'scheduleFailed' && (
        <Notice
          tone="error"
          message="Your phone could not update the reminder. Your choice has been kept."
        >
          <Button label="Try again" variant="secondary" isCompact onPress={refreshReminder} />
        </Notice>
      )}
    </>
  );
}
