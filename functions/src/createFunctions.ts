import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { finishAll } from './core/finishAll';
import { runInBackground, type ServerDeps, type Timer } from './core/server';
import { createServer } from './createServer';

/** Erasing an account, or catching up after an outage, takes more than the usual minute. */
const LONG_WORK_SECONDS = 540;

/** Every function that Morrow deploys, by name. */
export function createFunctions(deps: ServerDeps) {
  // An instance takes 80 requests at once, for which the usual 256 MiB leaves little room.
  setGlobalOptions({ memory: '512MiB' });
  const server = createServer(deps);
  const areas = Object.values(server.areas);

  return {
    ...Object.fromEntries(areas.flatMap((area) => Object.entries(area.functions(server)))),

    timer: onTaskDispatched<Timer>(
      { retryConfig: { maxAttempts: 5, minBackoffSeconds: 1 }, timeoutSeconds: LONG_WORK_SECONDS },
      ({ data: { area, id } }) =>
        runInBackground(server, (context) => server.areas[area].onTimer?.(context, id)),
    ),

    sweep: onSchedule({ schedule: '* * * * *', timeoutSeconds: LONG_WORK_SECONDS }, () =>
      finishAll(areas.map((area) => runInBackground(server, (context) => area.sweep?.(context)))),
    ),
  };
}
