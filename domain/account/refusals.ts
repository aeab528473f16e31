import { Refusal } from '../refusal';

/** The same for an unknown contact as for a wrong password, so it tells nobody who is a member. */
export const wrongCredentials = () =>
  new Refusal('unauthenticated', 'Wrong e-mail, phone or password. Check them and try again.');

export const wrongPassword = () =>
  new Refusal('permission-denied', "That password isn't right.", 'password');

export const suspended = () =>
  new Refusal('permission-denied', 'This account is suspended. Contact support.');
