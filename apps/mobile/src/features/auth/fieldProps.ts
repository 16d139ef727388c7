// The label, keyboard and autofill hint of each account field.
import type { TextFieldProps } from '../../ui';

export const NAME_FIELD = {
  label: 'Full name',
  icon: 'person-outline',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextFieldProps;

export const EMAIL_FIELD = {
  label: 'E-mail',
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const PHONE_FIELD = {
  label: 'Phone number (optional)',
  icon: 'call-outline',
  placeholder: '024 123 4567',
  hint: 'Shared only during a job, for calls.',
  inputMode: 'tel',
  autoComplete: 'tel',
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_FIELD = {
  label: 'Password',
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD = {
  ...CURRENT_PASSWORD_FIELD,
  label: 'New password',
  hint: 'At least 8 characters.',
  autoComplete: 'new-password',
} satisfies TextFieldProps;

/** Makes the return key move to another field and keep the keyboard open. */
export function getNextFieldProps(focusNextField: () => void): Partial<TextFieldProps> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
