import { array, boolean, type InferType, number, object, string } from 'yup';

import { EFFORTS, KINDS } from './adventure';
import { isDateKey } from './dates';

export const MOODS = ['great', 'good', 'okay', 'tired', 'hard'] as const;
export const TEXT_SIZES = ['standard', 'large', 'xlarge'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const MILESTONE_TYPES = ['firstDone', 'allKinds', 'streak7', 'streak30', 'total50'] as const;

export const MAX_NOTE_LENGTH = 280;
export const MIN_MINUTES = 1;
export const MAX_MINUTES = 240;
export const MAX_OFFERED_ID_COUNT = 30;

/** Counts Unicode code points; `String.length` would count an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

const timestampSchema = string()
  .required()
  .test(
    'timestamp',
    '${path} must be a UTC ISO timestamp with milliseconds',
    (value) => /^\d{4}-/.test(value) && new Date(value).toJSON() === value,
  );
const dateKeySchema = string().required().test('date', '${path} must be YYYY-MM-DD', isDateKey);
const adventureIdSchema = string()
  .required()
  .matches(/^[a-z0-9][a-z0-9-]{0,63}$/);

export const completionSchema = object({
  id: string()
    .required()
    .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
  date: dateKeySchema,
  adventureId: adventureIdSchema,
  kind: string().required().oneOf(KINDS),
  minutes: number().required().integer().min(MIN_MINUTES).max(MAX_MINUTES),
  mood: string().oneOf(MOODS).nullable().defined(),
  note: string()
    .defined()
    .test({
      name: 'length',
      message: `note must have at most ${MAX_NOTE_LENGTH} code points`,
      skipAbsent: true,
      test: (value) => countCharacters(value) <= MAX_NOTE_LENGTH,
    }),
  enjoyed: boolean().nullable().defined(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: boolean().required(),
});

export const dailyPickSchema = object({
  date: dateKeySchema,
  adventureId: adventureIdSchema,
  effort: string().required().oneOf(EFFORTS),
  swapCount: number().required().integer().min(0),
  status: string().required().oneOf(['offered', 'completed']),
  offeredAdventureIds: array(adventureIdSchema).required().max(MAX_OFFERED_ID_COUNT),
  updatedAt: timestampSchema,
});

export const milestoneSchema = object({
  id: string().required().oneOf(MILESTONE_TYPES),
  type: string()
    .required()
    .oneOf(MILESTONE_TYPES)
    .test('id', 'type must equal id', (value, { parent }) => value === parent.id),
  reachedAt: timestampSchema,
});

export const settingsSchema = object({
  textSize: string().required().oneOf(TEXT_SIZES),
  highContrast: boolean().required(),
  appearance: string().required().oneOf(APPEARANCES),
  speechRate: number().required().min(0.5).max(1.5),
  reminderHour: number().required().integer().min(0).max(23),
  defaultEffort: string().required().oneOf(EFFORTS),
  seatedOnly: boolean().required(),
  atHomeOnly: boolean().required(),
  updatedAt: timestampSchema,
});

export const hiddenAdventureSchema = object({
  adventureId: adventureIdSchema,
  hidden: boolean().required(),
  updatedAt: timestampSchema,
});

export type Completion = InferType<typeof completionSchema>;
export type DailyPick = InferType<typeof dailyPickSchema>;
export type Milestone = InferType<typeof milestoneSchema>;
export type Settings = InferType<typeof settingsSchema>;
export type HiddenAdventure = InferType<typeof hiddenAdventureSchema>;

export type Mood = (typeof MOODS)[number];
export type TextSize = (typeof TEXT_SIZES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type MilestoneType = (typeof MILESTONE_TYPES)[number];

/** The `updatedAt` of settings that must lose to any copy in the cloud. */
export const UNIX_EPOCH = new Date(0).toISOString();

export const DEFAULT_SETTINGS: Settings = {
  textSize: 'standard',
  highContrast: false,
  appearance: 'system',
  speechRate: 1,
  reminderHour: 9,
  defaultEffort: 'gentle',
  seatedOnly: false,
  atHomeOnly: false,
  updatedAt: UNIX_EPOCH,
};

/** Returns an `updatedAt` later than `previousUpdatedAt`, even if the phone's clock is behind. */
export function getNextUpdatedAt(now: Date, previousUpdatedAt?: string): string {
  const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
