import { formatRelativeDay } from '../formatDate';

const TODAY = new Date(2027, 0, 14);

it.each([
  [new Date(2027, 0, 14, 23, 59), 'Today'],
  [new Date(2027, 0, 13, 0, 0), 'Yesterday'],
  [new Date(2027, 0, 12, 23, 59), 'Jan 12'],
  [new Date(2026, 11, 31), 'Dec 31, 2026'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDay(date, 'shortDate', TODAY)).toBe(expected);
});
