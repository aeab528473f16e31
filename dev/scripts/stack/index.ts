import { mkdir, rm, writeFile } from 'node:fs/promises';
import { PORTS } from '@/dev/addresses';
import { startEmulators } from './emulators';
import { startInbox } from './inbox';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { startServer } from './processes';

interface StackOptions {
  /** `dev` keeps its data between runs and sweeps every minute. `test` starts empty and does not. */
  use: 'dev' | 'test';
  startApp?: (logFile: string) => Promise<void>;
  serverEntry?: string;
}

/** Starts the emulators, the inbox, the stand-ins and the app. All stop when the script ends. */
export async function startStack({ use, startApp, serverEntry }: StackOptions) {
  await requireEmulatorTools();
  await requireFreePorts(PORTS);

  const logFile = `.data/${use}.log`;
  const folder = `.data/${use}`;
  if (use === 'test') await rm(folder, { recursive: true, force: true });
  await mkdir(`${folder}/media`, { recursive: true });
  // For the tests that look through every stored file.
  process.env.MEDIA_FOLDER = `${folder}/media`;
  await writeFile(logFile, '');

  console.log(`Starting the emulators, which takes about half a minute. The log is ${logFile}.`);
  await Promise.all([
    startEmulators(
      logFile,
      use === 'dev' ? { dataFolder: `${folder}/emulators`, watch: true } : { serverEntry },
    ),
    startInbox(logFile),
    startApp?.(logFile),
  ]);
  await startServer({
    name: 'stand-ins',
    command: [
      process.execPath,
      '--import=tsx',
      'dev/services/index.ts',
      `--media=${folder}/media`,
      ...(use === 'dev' ? ['--periodic'] : []),
    ],
    ready: /ready/,
    logFile,
  });
}
