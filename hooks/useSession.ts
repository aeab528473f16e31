import { invariant } from 'es-toolkit/util/invariant';
import { createContext, use } from 'react';
import type { Session } from '@/features/session/openSession';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  invariant(session, 'useSession is for signed-in screens.');
  return session;
}
