import { KINDS } from './adventure';
import { type History, listKinds } from './history';
import { MILESTONE_TYPES, type MilestoneType } from './records';

export const MILESTONE_TARGETS: Record<MilestoneType, number> = {
  firstDone: 1,
  allKinds: KINDS.length,
  streak7: 7,
  streak30: 30,
  total50: 50,
};

export function measureMilestoneProgress(
  history: History,
  streakLength: number,
): Record<MilestoneType, number> {
  return {
    firstDone: history.completions.length,
    allKinds: listKinds(history.completions).length,
    streak7: streakLength,
    streak30: streakLength,
    total50: history.completions.length,
  };
}

export function listEarnedMilestones(history: History, longestStreak: number): MilestoneType[] {
  const progress = measureMilestoneProgress(history, longestStreak);
  return MILESTONE_TYPES.filter((type) => progress[type] >= MILESTONE_TARGETS[type]);
}
