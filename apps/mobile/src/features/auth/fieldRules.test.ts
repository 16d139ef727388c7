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
  ['8 characters', 'a'.repeat(8)],
  ['72 bytes', 'ɔ'.repeat(36)],
])('accepts a password of %s', (_, password) => {
  expect(passwordRule.safeParse(password).success).toBe(true);
});

test.each([
  ['7 characters', 'a'.repeat(7)],
  ['4 emoji', '👍'.repeat(4)],
  ['74 bytes', 'ɔ'.repeat(37)],
])('refuses a password of %s', (_, password) => {
  expect(passwordRule.safeParse(password).success).toBe(false);
});

test('keeps the spaces of a password', () => {
  expect(passwordRule.parse(' correct horse ')).toBe(' correct horse ');
});

test.each([' ', '024 123 4567'])('accepts the optional phone number "%s"', (phone) => {
  expect(optionalPhoneRule.safeParse(phone).success).toBe(true);
});

test('refuses an incomplete optional phone number', () => {
  expect(optionalPhoneRule.safeParse('024 123').success).toBe(false);
});

test.each([' 123 456 ', '123-456'])('reads the reset code "%s"', (code) => {
  expect(resetCodeRule.parse(code)).toBe('123456');
});
