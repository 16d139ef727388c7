import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns a Ghanaian number in E.164 form, or null when `text` is not one. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'GH');
  return phoneNumber?.country === 'GH' && phoneNumber.isValid() ? phoneNumber.number : null;
}

/** "+233241234567" becomes "024 123 4567". */
export function formatPhoneNumber(text: string): string {
  return parsePhoneNumberFromString(text, 'GH')?.formatNational() ?? text;
}
