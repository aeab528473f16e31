import { followNetwork } from '../device/followNetwork';
import type { SessionCore } from './core';

/** Starts each area, after those that it stands on. None of them waits for the network. */
export async function startAreas(core: SessionCore) {
  followNetwork(core);
  return { ...core };
}
