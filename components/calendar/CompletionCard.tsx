import { type ReactElement, useState } from 'react';

import { findAdventure } from '@/catalogue';
import { ReflectionSummary } from '@/components/completion/ReflectionSummary';
import { PictureTile } from '@/components/illustrations/PictureTile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { IconLabel } from '@/components/ui/IconLabel';
import { Grid, MediaRow } from '@/components/ui/Layout';
import { reportSaveFailure } from '@/components/ui/showToast';
import { KIND_LABELS, UNKNOWN_ADVENTURE_TITLE } from '@/constants/labels';
import { formatCount } from '@/domain/formatting';
import type { Completion } from '@/domain/records';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  completion: Completion;
  isExtra: boolean;
}

export function CompletionCard({ completion, isExtra }: Props): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const announce = useAnnounce();
  const deleteCompletion = useAppStore((state) => state.deleteCompletion);
  const [isConfirming, setIsConfirming] = useState(false);
  const adventure = findAdventure(completion.adventureId);
  const title = adventure?.title ?? UNKNOWN_ADVENTURE_TITLE;

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    await deleteCompletion(completion);
    announce('Deleted');
  }

  return (
    <Card>
      <MediaRow
        accessible
        leading={<PictureTile kind={completion.kind} illustrationId={adventure?.illustrationId} />}
      >
        {isExtra && (
          <IconLabel icon="add-circle" label="Extra" variant="label" color={colors.primary} />
        )}
        <AppText variant="heading">{title}</AppText>
        <AppText variant="secondary">
          {KIND_LABELS[completion.kind]} · {formatCount(completion.minutes, 'minute')}
        </AppText>
      </MediaRow>
      <ReflectionSummary completion={completion} />
      <Grid minColumnWidth={140}>
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${title}`}
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('EditCompletion', { completion })}
        />
        <Button
          label="Delete"
          accessibilityLabel={`Delete ${title}`}
          icon="trash-outline"
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      </Grid>
      {isConfirming && (
        <Dialog
          title="Delete this adventure?"
          message={`“${title}” and its note will be removed from this day. This cannot be undone.`}
          cancelLabel="Keep it"
          onCancel={() => setIsConfirming(false)}
        >
          <Button
            label="Delete"
            variant="danger"
            onPress={() => reportSaveFailure(confirmDeletion())}
          />
        </Dialog>
      )}
    </Card>
  );
}
