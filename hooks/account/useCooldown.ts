import { useEffect, useState } from 'react';
import { SECOND } from '@/domain/time';

/** Counts seconds down from the first render, and again after each `restart`. */
export function useCooldown(seconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [secondsLeft, setSecondsLeft] = useState(seconds);

  // Read from the clock, since timers stand still while the member is away in their inbox.
  useEffect(() => {
    const timer = setInterval(() => {
      const left = Math.max(seconds - Math.round((Date.now() - startedAt) / SECOND), 0);
      setSecondsLeft(left);
      if (left === 0) clearInterval(timer);
    }, SECOND);
    return () => clearInterval(timer);
  }, [seconds, startedAt]);

  function restart() {
    setStartedAt(Date.now());
    setSecondsLeft(seconds);
  }

  return { secondsLeft, restart };
}
