import { keepTrying } from '../../keepTrying';
import type { SessionCore } from '../../session/core';

/**
 * Each lane runs its jobs one at a time, each until it succeeds, and holds no other lane back.
 * Gives the function that sets a lane going.
 */
export function createLanes<Job>(
  core: SessionCore,
  nextJob: (lane: string) => Job | undefined,
  run: (job: Job, lane: string) => Promise<unknown>,
): (lane: string) => void {
  const busy = new Set<string>();

  async function runNext(lane: string) {
    const job = nextJob(lane);
    if (job !== undefined) await run(job, lane);
  }

  async function drain(lane: string) {
    busy.add(lane);
    while (!core.signal.aborted && nextJob(lane) !== undefined) {
      await keepTrying(core, () => runNext(lane));
    }
    busy.delete(lane);
  }

  return (lane) => {
    if (!busy.has(lane)) void drain(lane);
  };
}
