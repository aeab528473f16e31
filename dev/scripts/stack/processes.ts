import { appendFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { execa } from 'execa';
import { atEnd, fail, Obstacle } from './script';

const options = {
  preferLocal: true,
  reject: false,
  env: {
    // Nothing in development calls out.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    // The default 10 s is too short while Metro has every core.
    FUNCTIONS_DISCOVERY_TIMEOUT: '90',
    // Each request in flight takes a process, so a burst would start fifty.
    FUNCTIONS_EMULATOR_PARALLEL: '6',
  },
};

const errorLine =
  /"severity":"ERROR"|^⬢ +functions|\bERROR\b|\w*Error:|Bundling failed|Unable to resolve/;

interface Server {
  name: string;
  command: [string, ...string[]];
  /** Matches the line that the server prints once it takes requests. */
  ready: RegExp;
  logFile: string;
}

/** Starts a server that lives as long as the script. Its errors are shown, and the rest logged. */
export function startServer({ name, command: [file, ...args], ready, logFile }: Server) {
  // Detached, it gets no Ctrl-C but ours: a second would cut the emulators' export short.
  const child = execa(file, args, {
    ...options,
    detached: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
  });
  atEnd(async () => {
    child.kill('SIGINT');
    await child;
  });
  void child.then(() => fail(new Obstacle(`The ${name} stopped. See ${logFile}.`)));

  return new Promise<void>((resolve) => {
    createInterface(child.all).on('line', (output) => {
      const line = stripVTControlCharacters(output);
      appendFileSync(logFile, `[${name}] ${line}\n`);
      if (errorLine.test(line)) console.error(`[${name}] ${line}`);
      if (ready.test(line)) resolve();
    });
  });
}

/** Runs a command in the foreground, and gives its exit code. */
export async function run(file: string, args: string[]) {
  const child = execa(file, args, { ...options, stdio: 'inherit' });
  atEnd(async () => {
    child.kill();
    await child;
  });
  const { exitCode, shortMessage } = await child;
  if (exitCode === undefined) throw new Obstacle(shortMessage);
  return exitCode;
}
