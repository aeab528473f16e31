import { invariant } from 'es-toolkit/util/invariant';
import { useSession } from '../useSession';

/** For what is drawn during a call, which cannot begin without a transport. */
export function useCalls() {
  const { calls } = useSession();
  invariant(calls, 'useCalls needs a CallTransport.');
  return calls;
}
