import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AccountRoutes = Record<
  | 'Settings'
  | 'EditProfile'
  | 'ChangeContact'
  | 'ChangePassword'
  | 'TwoStep'
  | 'Devices'
  | 'Appearance'
  | 'DeleteAccount'
  | 'Code',
  undefined
>;

/** Each `contact` carries over what was typed on the screen before. */
export type SignedOutRoutes = {
  Welcome: undefined;
  CreateAccount: { contact: string };
  ForgotPassword: { contact: string };
  NewPassword: { contact: string };
  Code: undefined;
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;
