import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { runInBackground, type ServerDeps, type Timer } from './core/server';
import { createServer } from './createServer';

/** Every function that Morrow deploys, by name. */
export function createFunctions(deps: ServerDeps) {
  const server = createServer(deps);
  const areas = Object.values(server.areas);

  return {
    ...Object.fromEntries(areas.flatMap((area) => Object.entries(area.functions(server)))),

    timer: onTaskDispatched<Timer>(
      { retryConfig: { maxAttempts: 5, minBackoffSeconds: 1 } },
      ({ data: { area, id } }) =>
        runInBackground(server, (context) => server.areas[area].onTimer?.(context, id)),
    ),

    sweep: onSchedule({ schedule: '* * * * *', timeoutSeconds: 540 }, async () => {
      const outcomes = await Promise.allSettled(
        areas.map((area) => runInBackground(server, (context) => area.sweep?.(context))),
      );
      const failure = outcomes.find((outcome) => outcome.status === 'rejected');
      if (failure) throw failure.reason;
    }),
  };
}
