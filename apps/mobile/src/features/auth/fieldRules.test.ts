import { emailRule, nameRule, optionalPhoneRule, passwordRule, resetCodeRule } from './fieldRules';

test('scenario 19: an e-mail is trimmed and lower-cased', () => {
  expect(emailRule.parse(' Ama@Example.COM ')).toBe('ama@example.com');
});

test.each(['', 'ama', 'ama@', 'ama@example', 'ama @example.com'])(
  'refuses the e-mail "%s"',
  (email) => {
    expect(emailRule.safeParse(email).success).toBe(false);
  },
);

test('refuses a name of spaces', () => {
  expect(nameRule.safeParse('   ').success).toBe(false);
});

test.each([
  ['7 characters', 'a'.repeat(7), false],
  ['8 characters', 'a'.repeat(8), true],
  ['4 emoji', '👍'.repeat(4), false],
  ['72 bytes', 'ɔ'.repeat(36), true],
  ['74 bytes', 'ɔ'.repeat(37), false],
])('checks the length of a password of %s', (_, password, expectedSuccess) => {
  expect(passwordRule.safeParse(password).success).toBe(expectedSuccess);
});

test('keeps the spaces of a password', () => {
  expect(passwordRule.parse(' correct horse ')).toBe(' correct horse ');
});

test.each([
  [' ', true],
  ['024 123 4567', true],
  ['024 123', false],
])('checks the optional phone number "%s"', (phone, expectedSuccess) => {
  expect(optionalPhoneRule.safeParse(phone).success).toBe(expectedSuccess);
});

test.each([' 123 456 ', '123-456'])('reads the reset code "%s"', (code) => {
  expect(resetCodeRule.parse(code)).toBe('123456');
});
