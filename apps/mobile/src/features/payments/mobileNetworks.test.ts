import { suggestNetwork } from './mobileNetworks';

test.each([
  ['024 123 4567', 'mtn'],
  ['+233 (0)59 123 4567', 'mtn'],
  ['233501234567', 'telecel'],
  ['0271234567', 'at'],
  ['024', undefined],
])('suggests for %s the network %s', (phone, expected) => {
  expect(suggestNetwork(phone)).toBe(expected);
});
