import type { ReactElement } from 'react';

import { KIND_ICONS } from '@/components/illustrations/kindIcons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { KIND_LABELS } from '@/constants/labels';
import type { KindMood } from '@/domain/insights';
import { useTheme } from '@/hooks/useTheme';

export function KindMoodCard({ kindMoods }: { kindMoods: readonly KindMood[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <AppText variant="heading" headingLevel={2}>
        What felt best
      </AppText>
      {kindMoods.length === 0 && (
        <AppText variant="secondary">
          Record how a few more adventures felt, and this will show which kinds suit you.
        </AppText>
      )}
      {kindMoods.map(({ kind, positiveCount, moodCount }) => {
        const summary = `Good or great ${positiveCount} of ${moodCount} times`;
        return (
          <Column
            key={kind}
            gap="xxs"
            accessible
            role="group"
            aria-label={`${KIND_LABELS[kind]}: ${summary}`}
          >
            <IconLabel
              icon={KIND_ICONS[kind]}
              label={KIND_LABELS[kind]}
              variant="label"
              color={colors[kind].text}
            />
            <ProgressBar fraction={positiveCount / moodCount} color={colors[kind].fill} />
            <AppText variant="secondary">{summary}</AppText>
          </Column>
        );
      })}
    </Card>
  );
}
