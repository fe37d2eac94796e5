import type { ReactElement } from 'react';

import { PICTURES } from '@/components/illustrations/pictures';
import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, MediaRow } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatCount, formatTimestampTime } from '@/domain/formatting';
import { useAnnounceChange } from '@/hooks/useAnnounce';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import type { AppState } from '@/store/AppState';

import { selectBackedUpCount, selectBackupTitle, selectWaitingText } from './backupText';

function selectSubtitle({ accountLink, syncProgress }: AppState): string | null {
  if (syncProgress) return 'No need to wait';
  return accountLink.lastSyncAt && `At ${formatTimestampTime(accountLink.lastSyncAt)}`;
}

/** When the last backup was, what it holds and what is waiting; or a running backup's progress. */
export function BackupCard(): ReactElement {
  const color = useTheme().colors.onHero;
  const title = useAppStore(selectBackupTitle);
  const subtitle = useAppStore(selectSubtitle);
  const waitingText = useAppStore(selectWaitingText);
  const backedUpText = formatCount(useAppStore(selectBackedUpCount), 'adventure');
  const progress = useAppStore((state) => state.syncProgress);
  useAnnounceChange(title);

  return (
    <HeroCard>
      <MediaRow leading={<Picture source={PICTURES.cloud} size={64} />}>
        <AppText variant="heading" headingLevel={2} color={color}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="secondary" color={color}>
            {subtitle}
          </AppText>
        )}
      </MediaRow>
      {progress?.phase === 'upload' && progress.completedFraction > 0 && (
        <ProgressBar fraction={progress.completedFraction} color={color} />
      )}
      <Column gap="xs">
        <IconLabel
          icon="checkmark-circle"
          label={`${backedUpText} ${progress?.phase === 'restore' ? 'so far' : 'backed up'}`}
          color={color}
        />
        {progress?.phase !== 'restore' && (
          <IconLabel icon="time-outline" label={waitingText} color={color} />
        )}
      </Column>
    </HeroCard>
  );
}
