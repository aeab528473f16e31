import { error } from 'firebase-functions/logger';
import { taskQueue } from './core/taskQueue';
import { createFunctions } from './createFunctions';

export = createFunctions({
  clock: { now: async () => Date.now() },
  timers: taskQueue,
  reportError: async (fault) => error(fault),
});
