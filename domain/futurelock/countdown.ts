import { DAY, HOUR, MINUTE, SECOND } from '../time';

/** Rounds up, so that it reads zero only once the time has come. */
export function timeLeft(opensAt: number, now: number) {
  const left = Math.ceil(Math.max(0, opensAt - now) / SECOND) * SECOND;
  return {
    days: Math.floor(left / DAY),
    hours: Math.floor((left % DAY) / HOUR),
    minutes: Math.floor((left % HOUR) / MINUTE),
    seconds: (left % MINUTE) / SECOND,
  };
}
