import { PASSWORD_RULE } from '@/domain/account/credentials';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/account/profile';
import type { TextFieldProps } from '../ui/TextField';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The label, keypad and autofill of each kind of field. */
export const fields = {
  // A password manager files a password under the field that is marked as the username.
  contact: {
    label: 'E-mail or phone',
    keyboardType: 'email-address',
    autoComplete: 'username',
    ...verbatim,
  },
  password: { label: 'Password', password: true, autoComplete: 'current-password' },
  newPassword: {
    label: 'New password',
    hint: PASSWORD_RULE,
    password: true,
    autoComplete: 'new-password',
    passwordRules: 'minlength: 8; required: lower; required: digit;',
  },
  displayName: {
    label: 'Display name',
    limit: MAX_DISPLAY_NAME_LENGTH,
    autoComplete: 'name',
    autoCapitalize: 'words',
  },
  username: {
    label: 'Username',
    hint: 'Friends can find you by it.',
    autoComplete: 'off',
    ...verbatim,
  },
} satisfies Record<string, TextFieldProps>;
