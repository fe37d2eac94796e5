import type { ReactElement } from 'react';
import { type Animated, StyleSheet, View } from 'react-native';

import { findAdventure } from '@/catalogue';
import { ReflectionSummary } from '@/components/completion/ReflectionSummary';
import { MILESTONE_PICTURES } from '@/components/illustrations/pictures';
import { PictureTile } from '@/components/illustrations/PictureTile';
import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { IconLabel } from '@/components/ui/IconLabel';
import { MediaRow } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { MILESTONE_LABELS, UNKNOWN_ADVENTURE_TITLE } from '@/constants/labels';
import { RADIUS, SPACE } from '@/constants/theme';
import { toDateKey } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import type { Completion } from '@/domain/records';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';

import { Confetti } from './Confetti';

interface Props {
  completion: Completion;
  extraCount: number;
  celebration: Animated.Value;
}

export function DoneCard({ completion, extraCount, celebration }: Props): ReactElement {
  const { colors } = useTheme();
  const milestones = useAppStore((state) => state.milestones);
  const adventure = findAdventure(completion.adventureId);
  const reachedMilestones = [...milestones.values()].filter(
    ({ reachedAt }) => toDateKey(new Date(reachedAt)) === completion.date,
  );

  return (
    <HeroCard testID="done-card">
      <MediaRow
        leading={
          <PictureTile
            kind={completion.kind}
            illustrationId={adventure?.illustrationId}
            size={68}
          />
        }
      >
        <IconLabel
          icon="checkmark-circle"
          label="Done today"
          variant="label"
          color={colors.onHero}
        />
        <AppText variant="button" headingLevel={2} color={colors.onHero}>
          {adventure?.title ?? UNKNOWN_ADVENTURE_TITLE}
        </AppText>
      </MediaRow>
      <ReflectionSummary completion={completion} color={colors.onHero} />
      {extraCount > 0 && (
        <IconLabel
          icon="add-circle"
          label={`${formatCount(extraCount, 'extra')} today`}
          variant="label"
          color={colors.onHero}
        />
      )}
      {reachedMilestones.map(({ type }) => (
        <View key={type} accessible style={[styles.milestone, { backgroundColor: colors.surface }]}>
          <MediaRow leading={<Picture source={MILESTONE_PICTURES[type]} size={36} />}>
            <AppText variant="label" maxScale={1.6}>
              Milestone: {MILESTONE_LABELS[type]}
            </AppText>
          </MediaRow>
        </View>
      ))}
      <Deferred>
        <Confetti progress={celebration} />
      </Deferred>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  milestone: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.chip },
});
