import { formatCountdown, formatDateTime, getNow, parseAccraTime, setServerTime } from './dates';

test.each([
  ['2027-07-10T07:30:00+01:00', 'Today, 6:30 am'],
  ['2027-07-11T00:00:00Z', 'Tomorrow, 12:00 am'],
  ['2027-07-09T23:59:00Z', 'Yesterday, 11:59 pm'],
  ['2027-01-14T07:00:00Z', 'Thu 14 Jan, 7:00 am'],
  ['2026-12-22T09:00:00Z', 'Tue 22 Dec 2026, 9:00 am'],
])('formats %s in Accra time as %s', (instant, expected) => {
  jest.useFakeTimers({ now: new Date('2027-07-10T12:00:00Z') });
  expect(formatDateTime(instant)).toBe(expected);
});

test('reads a wall-clock time as Accra time', () => {
  expect(parseAccraTime('2027-07-10 06:30').toISOString()).toBe('2027-07-10T06:30:00.000Z');
});

test.each([
  [252_000, '4:12'],
  [-1000, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test("follows the server's clock when the phone's is wrong", () => {
  jest.useFakeTimers({ now: new Date('2020-01-01T00:00:00Z') });
  setServerTime('2027-01-10T08:00:00Z');
  jest.advanceTimersByTime(1000);
  expect(getNow()).toBe(Date.parse('2027-01-10T08:00:01Z'));
});
