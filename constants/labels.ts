import { type Effort, EFFORTS, type Kind } from '@/domain/adventure';
import type { Appearance, MilestoneType, Mood, TextSize } from '@/domain/records';

export const KIND_LABELS: Record<Kind, string> = {
  physical: 'Physical',
  mental: 'Mental',
  social: 'Social',
  creative: 'Creative',
};

export const EFFORT_LABELS: Record<Effort, string> = {
  gentle: 'Gentle',
  steady: 'Steady',
  challenge: 'Challenge',
};

export const EFFORT_CHOICES = EFFORTS.map((value) => ({ value, label: EFFORT_LABELS[value] }));

export const MOOD_LABELS: Record<Mood, string> = {
  great: 'Great',
  good: 'Good',
  okay: 'Okay',
  tired: 'Tired',
  hard: 'Hard',
};

export const TEXT_SIZE_LABELS: Record<TextSize, string> = {
  standard: 'Standard',
  large: 'Large',
  xlarge: 'Extra large',
};

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const MILESTONE_LABELS: Record<MilestoneType, string> = {
  firstDone: 'First adventure',
  allKinds: 'All four kinds',
  streak7: '7-day streak',
  streak30: '30-day streak',
  total50: '50 adventures',
};

export const SPEECH_RATES = [
  { value: 0.7, label: 'Slowest' },
  { value: 0.85, label: 'Slower' },
  { value: 1, label: 'Normal' },
  { value: 1.15, label: 'Faster' },
];

export const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** The title of a completion whose adventure is not in this version's catalogue. */
export const UNKNOWN_ADVENTURE_TITLE = 'An adventure';
