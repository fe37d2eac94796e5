import { type InferType, string } from 'yup';

import { type DateKey, shiftDate, toDateKey } from './dates';
import { type Completion, completionSchema } from './records';

/** The part of a completion that the user enters. */
export type Reflection = Pick<Completion, 'mood' | 'enjoyed' | 'minutes' | 'note'>;

const GRACE_PERIOD_END_HOUR = 3;

/** The code point of zero in each script that a phone's number pad can produce. */
const ZERO_CODE_POINTS = [
  0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0xff10,
];

function parseDigit(character: string): number {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? NaN : codePoint - zero;
}

/** Parses typed digits in any supported script; returns `null` unless they are valid minutes. */
export function parseMinutes(text: string): number | null {
  const minutes = [...text.trim()].reduce((sum, character) => sum * 10 + parseDigit(character), 0);
  return completionSchema.pick(['minutes']).isValidSync({ minutes }) ? minutes : null;
}

export const reflectionFormSchema = completionSchema.pick(['mood', 'enjoyed', 'note']).shape({
  minutesText: string()
    .defined()
    .test('minutes', 'minutesText must be valid minutes', (text) => parseMinutes(text) !== null),
});

export type ReflectionFormValues = InferType<typeof reflectionFormSchema>;

/** Converts values that passed `reflectionFormSchema`. */
export function toReflection({ minutesText, note, ...choices }: ReflectionFormValues): Reflection {
  const minutes = parseMinutes(minutesText);
  if (minutes === null) throw new RangeError(`minutesText is invalid: "${minutesText}"`);
  return { ...choices, minutes, note: note.trim() };
}

export function pickChangedFields(original: Reflection, edited: Reflection): Partial<Reflection> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => value !== original[field as keyof Reflection],
    ),
  );
}

/** Returns today, or `startedOn` if that was yesterday and `now` is before 03:00. */
export function resolveCompletionDate(startedOn: DateKey, now: Date): DateKey {
  const today = toDateKey(now);
  const isInGracePeriod = now.getHours() < GRACE_PERIOD_END_HOUR;
  return isInGracePeriod && startedOn === shiftDate(today, -1) ? startedOn : today;
}
