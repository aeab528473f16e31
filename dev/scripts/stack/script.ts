import { constants } from 'node:os';

/** A problem that the developer can mend, told in one line and with no stack trace. */
export class Obstacle extends Error {}

const cleanUps: (() => unknown)[] = [];
let ending = false;

/** Registers work for the script's end, however that comes. The last registered runs first. */
export function atEnd(cleanUp: () => unknown) {
  cleanUps.push(cleanUp);
}

export async function end(exitCode: number) {
  if (ending) return;
  ending = true;
  while (cleanUps.length > 0) await cleanUps.pop()?.();
  process.exit(exitCode);
}

export function fail(error: unknown) {
  if (!ending) console.error(error instanceof Obstacle ? error.message : error);
  void end(1);
}

/** Runs a script so that a failure or a signal stops all that it has started, once. */
export function runScript(main: () => Promise<void>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void end(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', fail);
  main().catch(fail);
}
