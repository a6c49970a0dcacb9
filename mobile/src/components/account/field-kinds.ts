// The keypad and autofill of each kind of account field.
import type { FieldProps } from '@/components/ui/Field';

export const emailField = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies FieldProps;

export const currentPasswordField = {
  label: 'Password',
  password: true,
  autoComplete: 'current-password',
} satisfies FieldProps;

export const newPasswordField = {
  label: 'New password',
  hint: 'At least 8 characters.',
  password: true,
  autoComplete: 'new-password',
} satisfies FieldProps;

export const codeField = {
  label: '6-digit code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
} satisfies FieldProps;
