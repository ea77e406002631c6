import {
  addDaysToDate,
  formatDateRange,
  formatListTime,
  formatRelativeDay,
  parseDate,
  toDateString,
} from '../dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2030, 1, 14, 12) }));

it.each([
  ['2030-03-04', '2030-03-04', '4 Mar'],
  ['2030-03-04', '2030-03-12', '4 – 12 Mar'],
  ['2030-04-01', '2030-05-30', '1 Apr – 30 May'],
  ['2030-12-28', '2031-01-03', '28 Dec – 3 Jan 2031'],
  ['2031-03-04', '2031-04-12', '4 Mar – 12 Apr 2031'],
])('formatDateRange formats %s to %s as %p', (startDate, endDate, expected) =>
  expect(formatDateRange(startDate, endDate)).toBe(expected),
);

it.each([0, 23])('toDateString keeps the local day at hour %p', (hour) =>
  expect(toDateString(new Date(2030, 2, 2, hour, 30))).toBe('2030-03-02'),
);

it('parseDate returns local midnight', () =>
  expect(parseDate('2030-03-02')).toEqual(new Date(2030, 2, 2)));

it('addDaysToDate crosses a month end', () =>
  expect(addDaysToDate('2030-02-27', 3)).toBe('2030-03-02'));

it.each([
  [new Date(2030, 1, 14, 9, 41), '09:41'],
  [new Date(2030, 1, 13, 23, 59), 'Yesterday'],
  [new Date(2030, 1, 12, 8), 'Tue'],
  [new Date(2030, 0, 28, 8), '28 Jan'],
])('formatListTime formats %p as %p', (time, expected) =>
  expect(formatListTime(time.toISOString())).toBe(expected),
);

it.each([
  ['2030-02-12', '2 days ago'],
  ['2030-02-14', 'today'],
  ['2030-02-15', 'tomorrow'],
  ['2030-03-07', 'in 3 weeks'],
  ['2030-11-14', 'in 9 months'],
])('formatRelativeDay formats %s as %p', (date, expected) =>
  expect(formatRelativeDay(date)).toBe(expected),
);
