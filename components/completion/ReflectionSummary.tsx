import type { ReactElement } from 'react';

import { MOOD_PICTURES } from '@/components/illustrations/pictures';
import { AppText } from '@/components/ui/AppText';
import { MediaRow } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { MOOD_LABELS } from '@/constants/labels';
import type { Completion } from '@/domain/records';

interface Props {
  completion: Completion;
  color?: string;
}

/** A completion's mood and note, or nothing if it has neither. */
export function ReflectionSummary({
  completion: { mood, note },
  color,
}: Props): ReactElement | null {
  const noteText = note ? <AppText color={color}>“{note}”</AppText> : null;
  if (!mood) return noteText;

  return (
    <MediaRow
      accessible
      isTopAligned={Boolean(note)}
      leading={<Picture source={MOOD_PICTURES[mood]} size={36} />}
    >
      <AppText variant="label" color={color}>
        Felt {MOOD_LABELS[mood].toLowerCase()}
      </AppText>
      {noteText}
    </MediaRow>
  );
}
