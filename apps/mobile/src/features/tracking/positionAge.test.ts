import { getStalePositionMinutes } from './positionAge';

const position = { lat: 5.56, lng: -0.18, at: '2027-01-11T10:00:00Z' };

test.each([
  ['en_route', '10:01:59', undefined],
  ['en_route', '10:02:00', 2],
  ['in_progress', '10:07:30', 7],
  ['arrived', '10:07:30', undefined],
] as const)(
  'while %s at %s, a position from 10:00 is stale by %s minutes',
  (status, time, expectedMinutes) => {
    const now = Date.parse(`2027-01-11T${time}Z`);

    expect(getStalePositionMinutes(status, position, now)).toBe(expectedMinutes);
  },
);
