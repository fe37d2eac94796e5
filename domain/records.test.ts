import { countCharacters, getNextUpdatedAt } from './records';

test.each([
  ['', 0],
  ['Zoë', 3],
  ['🌷', 1],
  ['👍🏽', 2],
])('%p has %i code points', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  [undefined, '2027-01-14T12:00:00.000Z'],
  ['2027-01-14T11:00:00.000Z', '2027-01-14T12:00:00.000Z'],
  ['2027-01-14T12:00:00.000Z', '2027-01-14T12:00:00.001Z'],
  ['2027-01-14T13:00:00.000Z', '2027-01-14T13:00:00.001Z'],
])('at 12:00, the updatedAt after %s is %s', (previousUpdatedAt, expected) => {
  expect(getNextUpdatedAt(new Date('2027-01-14T12:00:00Z'), previousUpdatedAt)).toBe(expected);
});
