import { describeSchedule, getFirstPickupTime, isChargedAtOnce } from './schedule';

const MONDAY_MORNING = Date.parse('2027-01-11T09:00:00Z');

test.each([
  ['later this week', 4, '07:00', '2027-01-14T07:00:00Z'],
  ['exactly 60 minutes ahead', 1, '10:00', '2027-01-11T10:00:00Z'],
  ['59 minutes ahead', 1, '09:59', '2027-01-18T09:59:00Z'],
  ['on Sunday', 0, '06:00', '2027-01-17T06:00:00Z'],
])('finds the first pickup of a schedule %s', (_, weekday, timeOfDay, expectedTime) => {
  const actualTime = getFirstPickupTime(
    { weekday, timeOfDay, frequency: 'weekly' },
    MONDAY_MORNING,
  );
  expect(actualTime).toEqual(new Date(expectedTime));
});

test.each([
  ['2027-01-12T09:00:00Z', true],
  ['2027-01-12T09:01:00Z', false],
])('charges only a pickup within 24 hours at once: %s', (time, expectedResult) => {
  expect(isChargedAtOnce(new Date(time), MONDAY_MORNING)).toBe(expectedResult);
});

test('describes a fortnightly schedule', () => {
  expect(describeSchedule({ weekday: 0, frequency: 'fortnightly', timeOfDay: '17:30' })).toBe(
    'Every other Sunday',
  );
});
