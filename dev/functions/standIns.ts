import type { ServerDeps } from '@/functions/src/core/server';
import { movableClock, storedTimers } from './time';

export const serverStandIns: ServerDeps = {
  clock: movableClock,
  timers: storedTimers,
  reportError: async (error) => console.error('Server fault:', error),
};
