// The app's copy of the account rules, which gives a response without a request.
import * as z from 'zod/mini';
import { errorMessages } from '../../api/errorMessages';
import { parsePhoneNumber } from '../../lib/phone';
import { limitCharacters, removeCodeSeparators } from '../../lib/validation';

const MAX_NAME_LENGTH = 100;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export const nameRule = z
  .string()
  .check(z.trim(), z.minLength(1, 'Enter your name.'), limitCharacters(MAX_NAME_LENGTH));

export const emailRule = z.pipe(
  z.string().check(z.trim(), z.toLowerCase()),
  z.email(errorMessages.email_invalid),
);

export const passwordRule = z.string().check(
  z.refine(
    (text) => Array.from(text).length >= MIN_PASSWORD_LENGTH,
    errorMessages.password_too_short,
  ),
  z.refine(
    (text) => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES,
    errorMessages.password_too_long,
  ),
);

export const currentPasswordRule = z.string().check(z.minLength(1, 'Enter your password.'));

export const optionalPhoneRule = z.string().check(
  z.trim(),
  z.refine((text) => text === '' || parsePhoneNumber(text) !== null, errorMessages.phone_invalid),
);

export const resetCodeRule = z
  .string()
  .check(removeCodeSeparators(), z.regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail.'));
