import { SECOND } from '@/domain/time';

/** How long to wait after so many failures in a row. The jitter keeps devices from all trying at once. */
export function backoff(failures: number): number {
  return Math.min(2 ** failures * 0.5 * SECOND, 30 * SECOND) * (0.5 + Math.random() / 2);
}
