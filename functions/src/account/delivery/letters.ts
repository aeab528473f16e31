import { CODE_LIFETIME } from '@/domain/account/credentials';
import { MINUTE } from '@/domain/time';
import type { Letter } from './senders';

const PURPOSES = {
  signUp: 'create your account',
  signIn: 'sign in',
  reset: 'reset your password',
  twoStep: 'turn on two-step sign-in',
  newContact: 'confirm your new e-mail or phone',
};

export type CodePurpose = keyof typeof PURPOSES;

export const codeLetter = (purpose: CodePurpose, code: string): Letter => ({
  subject: `Your Morrow code to ${PURPOSES[purpose]}`,
  text:
    `${code} is your Morrow code to ${PURPOSES[purpose]}. ` +
    `It works for ${CODE_LIFETIME / MINUTE} minutes. Don't share it with anyone.`,
});

export const noAccountLetter = (): Letter => ({
  subject: 'No Morrow account to reset',
  text: "Someone asked to reset a Morrow password, but no account uses this e-mail or phone. If it wasn't you, ignore this.",
});

export const contactChangedLetter: Letter = {
  subject: 'Your Morrow sign-in has changed',
  text: "Your Morrow account now signs in with another e-mail or phone. If you didn't do this, contact support at once.",
};

export const passwordChangedLetter: Letter = {
  subject: 'Your Morrow password has changed',
  text: 'Your Morrow password was just changed. If you didn\'t do this, use "Forgot password" in the app at once.',
};
