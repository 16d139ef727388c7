import { errorMessages } from '../../api/errorMessages';
import { getScheduleError, suggestScheduleTime } from './schedule';

const NOW = Date.parse('2027-01-11T09:00:00Z');

test.each(['2027-01-11T10:00Z', '2027-01-11T19:00Z', '2027-01-12T06:00Z', '2027-02-10T09:00Z'])(
  'allows the bound %s',
  (time) => {
    expect(getScheduleError(time, NOW)).toBeUndefined();
  },
);

test.each([
  ['2027-01-11T09:59Z', errorMessages.schedule_too_soon],
  ['2027-01-11T19:01Z', errorMessages.schedule_outside_hours],
  ['2027-01-12T05:59Z', errorMessages.schedule_outside_hours],
  ['2027-02-10T09:01Z', errorMessages.schedule_too_far],
])('explains the limit that %s breaks', (time, expected) => {
  expect(getScheduleError(time, NOW)).toBe(expected);
});

test.each([
  ['2027-01-11T09:00Z', '2027-01-11T10:30Z'],
  ['2027-01-11T02:00Z', '2027-01-11T06:00Z'],
  ['2027-01-11T18:10Z', '2027-01-12T06:00Z'],
])('at %s suggests %s', (now, expected) => {
  expect(suggestScheduleTime(Date.parse(now))).toEqual(new Date(expected));
});
