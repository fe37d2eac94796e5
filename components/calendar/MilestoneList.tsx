import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MILESTONE_PICTURES } from '@/components/illustrations/pictures';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, MediaRow } from '@/components/ui/Layout';
import { List, ListBlock } from '@/components/ui/List';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { MILESTONE_LABELS } from '@/constants/labels';
import { RADIUS } from '@/constants/theme';
import { formatTimestampDate } from '@/domain/formatting';
import { measureMilestoneProgress, MILESTONE_TARGETS } from '@/domain/milestones';
import { MILESTONE_TYPES, type MilestoneType } from '@/domain/records';
import { calculateStreak } from '@/domain/streak';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredHistory } from '@/hooks/useDeferredHistory';
import { useTheme } from '@/hooks/useTheme';

interface MedalRowProps {
  type: MilestoneType;
  reachedAt: string | undefined;
  progress: number;
}

function MedalRow({ type, reachedAt, progress }: MedalRowProps): ReactElement {
  const { colors } = useTheme();
  const target = MILESTONE_TARGETS[type];
  const status = reachedAt
    ? formatTimestampDate(reachedAt)
    : `${Math.min(progress, target)} of ${target}`;
  const medalStyle = reachedAt
    ? { backgroundColor: colors.creative.surface, borderColor: colors.creative.fill }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.divider };
  const medal = (
    <View style={[styles.medal, medalStyle]}>
      <View style={!reachedAt && styles.unreached}>
        <Picture source={MILESTONE_PICTURES[type]} size={40} />
      </View>
    </View>
  );

  return (
    <MediaRow
      accessible
      role="group"
      aria-label={`${MILESTONE_LABELS[type]}, ${reachedAt ? 'reached on ' : ''}${status}`}
      leading={medal}
      trailing={
        reachedAt && <Icon name="checkmark-circle" color={colors.physical.fill} size={26} />
      }
    >
      <AppText variant="heading">{MILESTONE_LABELS[type]}</AppText>
      <Column gap="xxs">
        <AppText variant="secondary">{status}</AppText>
        {!reachedAt && <ProgressBar fraction={progress / target} />}
      </Column>
    </MediaRow>
  );
}

export function MilestoneList(): ReactElement {
  const history = useDeferredHistory();
  const today = useAppStore((state) => state.today);
  const milestones = useAppStore((state) => state.milestones);
  const progress = measureMilestoneProgress(history, calculateStreak(history.dates, today).current);

  return (
    <Section title="Milestones">
      <List>
        {MILESTONE_TYPES.map((type) => (
          <ListBlock key={type}>
            <MedalRow
              type={type}
              reachedAt={milestones.get(type)?.reachedAt}
              progress={progress[type]}
            />
          </ListBlock>
        ))}
      </List>
    </Section>
  );
}

const styles = StyleSheet.create({
  medal: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  unreached: { opacity: 0.45 },
});
