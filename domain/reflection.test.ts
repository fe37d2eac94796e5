import { setTimeZone } from '@/testing/setTimeZone';

import {
  parseMinutes,
  reflectionFormSchema,
  resolveCompletionDate,
  toReflection,
} from './reflection';

const EMPTY_FORM = { mood: null, enjoyed: null, note: '', minutesText: '15' };

describe('minutes', () => {
  test.each([' 30 ', '030', '٣٠', '３０', '۳۰', '३०'])('%p is 30', (text) => {
    expect(parseMinutes(text)).toBe(30);
  });

  test('range from 1 to 240', () => {
    expect([parseMinutes('1'), parseMinutes('240')]).toEqual([1, 240]);
  });

  test.each(['', ' ', '0', '241', '-5', '1.5', '1e2', '0x10', '1 2', '12abc'])(
    '%p is refused',
    (minutesText) => {
      expect(parseMinutes(minutesText)).toBeNull();
      expect(reflectionFormSchema.isValidSync({ ...EMPTY_FORM, minutesText })).toBe(false);
    },
  );
});

describe('the form', () => {
  test('is valid with nothing entered', () => {
    expect(reflectionFormSchema.isValidSync(EMPTY_FORM)).toBe(true);
  });

  test.each([
    ['a', 280, true],
    ['a', 281, false],
    ['🌷', 280, true],
    ['🌷', 281, false],
  ])('with a note of %s × %i is valid: %p', (character, length, expected) => {
    const note = character.repeat(length);

    expect(reflectionFormSchema.isValidSync({ ...EMPTY_FORM, note })).toBe(expected);
  });

  test('becomes a reflection with parsed minutes and a trimmed note', () => {
    const values = { mood: 'good' as const, enjoyed: true, note: ' Tea\ncake ', minutesText: '٣٠' };

    expect(toReflection(values)).toEqual({
      mood: 'good',
      enjoyed: true,
      note: 'Tea\ncake',
      minutes: 30,
    });
  });
});

describe('the date of a completion', () => {
  test.each([
    ['2027-01-14', '2027-01-14T23:59:59', '2027-01-14'],
    ['2027-01-14', '2027-01-15T00:00:00', '2027-01-14'],
    ['2027-01-14', '2027-01-15T02:59:59', '2027-01-14'],
    ['2027-01-14', '2027-01-15T03:00:00', '2027-01-15'],
    ['2027-01-15', '2027-01-15T01:00:00', '2027-01-15'],
    ['2027-01-13', '2027-01-15T01:00:00', '2027-01-15'],
  ])('begun on %s and saved at %s is %s', (startedOn, now, expectedDate) => {
    expect(resolveCompletionDate(startedOn, new Date(now))).toBe(expectedDate);
  });

  test('ends the grace period at 03:00 local time on a night when the clocks go forward', () => {
    setTimeZone('Europe/London');

    expect(resolveCompletionDate('2027-03-27', new Date('2027-03-28T02:00:00Z'))).toBe(
      '2027-03-28',
    );
  });
});
