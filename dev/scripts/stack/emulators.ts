import { PROJECT_ID } from '@/dev/addresses';
import { bundleFunctions } from './bundleFunctions';
import { prepareFunctions } from './prepareFunctions';
import { startServer } from './processes';

interface EmulatorOptions {
  /** Where the data is kept between runs. */
  dataFolder?: string;
  /** Whether the functions follow changes to their source. */
  watch?: boolean;
  serverEntry?: string;
}

export async function startEmulators(
  logFile: string,
  { dataFolder, watch, serverEntry = 'dev/functions/index.ts' }: EmulatorOptions = {},
) {
  await bundleFunctions(serverEntry, 'dev/functions/dist/index.js', { watch });
  await startServer({
    name: 'emulators',
    command: [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      '--config=firebase.dev.json',
      `--project=${PROJECT_ID}`,
      ...(dataFolder ? [`--import=${dataFolder}`, '--export-on-exit'] : []),
    ],
    ready: /All emulators ready/,
    logFile,
  });
  await prepareFunctions(logFile);
}
