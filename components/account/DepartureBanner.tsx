import { useClient } from '@/hooks/useClient';
import { useObservable } from '@/hooks/useObservable';
import { Banner } from '../ui';

const MESSAGES = {
  signedOut: 'This device was signed out of your account.',
  lapsed: 'Your sign-in has expired. Sign in again to go on.',
  deleted: 'Your account has been deleted.',
};

/** Tells a member why they are back at the start, unless they asked to be. */
export function DepartureBanner() {
  const departure = useObservable(useClient().account.departure);
  return departure === 'chosen' ? null : <Banner message={MESSAGES[departure]} />;
}
