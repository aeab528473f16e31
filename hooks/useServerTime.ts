import { useEffect, useState } from 'react';
import { useSession } from './useSession';

/** The server's time, renewed every `intervalMs`. Use it low in the tree: each tick draws again. */
export function useServerTime(intervalMs: number): number {
  const { clock } = useSession();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const renew = () => setNow(clock.now());
    const timer = setInterval(renew, intervalMs);
    const unsubscribe = clock.subscribe(renew);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return now;
}
