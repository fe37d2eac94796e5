import { type ReactElement, useState } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { buildJournalHtml } from '@/components/keepsakes/buildJournalHtml';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pager } from '@/components/ui/Pager';
import { Spotlight } from '@/components/ui/Spotlight';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { listMonthDates, shiftMonth, toMonthKey } from '@/domain/dates';
import { isDateLocked } from '@/domain/entitlement';
import { formatCount, formatMonth } from '@/domain/formatting';
import { listCompletions } from '@/domain/history';
import { useAppStore, useServices } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function JournalScreen({ navigation, route }: ScreenProps<'Journal'>): ReactElement {
  const { sharing } = useServices();
  const history = useAppStore((state) => state.history);
  const today = useAppStore((state) => state.today);
  const isPremium = useAppStore((state) => state.isPremium);
  const [month, setMonth] = useState(route.params.month);
  const output = useAsyncAction();

  const monthCompletions = listCompletions(history, listMonthDates(month));
  const completions = monthCompletions.filter(({ date }) => !isDateLocked(date, today, isPremium));
  const lockedCount = monthCompletions.length - completions.length;
  const hasCompletions = completions.length > 0;

  const printJournal = (): Promise<void> => sharing.printHtml(buildJournalHtml(month, completions));
  const shareJournal = (): Promise<void> =>
    sharing.shareHtmlAsPdf(buildJournalHtml(month, completions), `Daylark journal ${month}.pdf`);

  const footer = hasCompletions && (
    <>
      <Button
        label="Print"
        icon="print-outline"
        isBusy={output.isPending}
        onPress={() => output.run(printJournal)}
      />
      <Button
        label="Save or send as PDF"
        variant="quiet"
        isDisabled={output.isPending}
        onPress={() => output.run(shareJournal)}
      />
    </>
  );

  return (
    <StackScreen title="Print my journal" footer={footer}>
      <Card>
        <Pager
          value={formatMonth(month)}
          previousLabel="Previous month"
          nextLabel="Next month"
          onPrevious={
            month > toMonthKey(history.dates[0] ?? today)
              ? () => setMonth(shiftMonth(month, -1))
              : null
          }
          onNext={month < toMonthKey(today) ? () => setMonth(shiftMonth(month, 1)) : null}
        />
        <Spotlight
          picture={PICTURES.openBook}
          title={hasCompletions ? formatCount(completions.length, 'adventure') : 'Nothing to print'}
          message={
            hasCompletions
              ? 'In large print, with your notes and how each one felt.'
              : 'Choose a month with a tick in it.'
          }
        />
      </Card>
      {lockedCount > 0 && (
        <Notice
          icon="lock-closed"
          message={`This month has ${formatCount(lockedCount, 'older adventure')}, kept safe. Daylark Plus prints the whole month.`}
        >
          <Button
            label="See Daylark Plus"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Paywall')}
          />
        </Notice>
      )}
      {output.hasFailed && (
        <Notice
          tone="error"
          message="The journal could not be made. Nothing was lost. Check that your phone has free space, then try again."
        />
      )}
    </StackScreen>
  );
}
