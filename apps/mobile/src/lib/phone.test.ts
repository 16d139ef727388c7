import { formatPhoneNumber, parsePhoneNumber } from './phone';

test.each([
  '024 123 4567',
  '0241234567',
  '233241234567',
  '+233 24 123 4567',
  '+233 (0)24-123-4567',
])('parses %s to E.164', (text) => {
  expect(parsePhoneNumber(text)).toBe('+233241234567');
});

test.each(['', '024 123', '+44 7400 123456'])('refuses "%s"', (text) => {
  expect(parsePhoneNumber(text)).toBeNull();
});

test('formats a number as it is written in Ghana', () => {
  expect(formatPhoneNumber('+233241234567')).toBe('024 123 4567');
});
