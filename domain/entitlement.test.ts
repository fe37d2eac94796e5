import { FREE_ENTITLEMENT, isDateLocked, isPremiumActive } from './entitlement';

const NOW = new Date('2027-01-14T12:00:00.000Z');

test.each([
  [false, null, false],
  [false, '2030-01-01T00:00:00.000Z', false],
  [true, null, true],
  [true, '2027-01-14T12:00:00.001Z', true],
  [true, '2027-01-14T12:00:00.000Z', false],
  [true, 'not a time', false],
])('premium %p with expiresAt %p is active: %p', (premium, expiresAt, expected) => {
  expect(isPremiumActive({ ...FREE_ENTITLEMENT, premium, expiresAt }, NOW)).toBe(expected);
});

test.each([
  ['tomorrow', '2027-01-15', false],
  ['14 days ago', '2026-12-31', false],
  ['15 days ago', '2026-12-30', true],
])('for a free user, whether %s (%s) is locked is %p', (_description, date, expected) => {
  expect(isDateLocked(date, '2027-01-14', false)).toBe(expected);
});

test('no date is locked for a subscriber', () => {
  expect(isDateLocked('2017-01-14', '2027-01-14', true)).toBe(false);
});
