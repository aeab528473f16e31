import { randomBytes } from 'node:crypto';
import { appendFile, readFile } from 'node:fs/promises';
import { uniq } from 'es-toolkit';
import { functionUrl, localUrl } from '@/dev/urls';
import { Obstacle } from './script';

interface EmulatedFunction {
  name: string;
  eventTrigger?: object;
  secretEnvironmentVariables: { key: string }[];
}

const SECRETS_FILE = 'dev/functions/.secret.local';

/** Makes sure that the emulator has the functions, that they have their secrets, and are warm. */
export async function prepareFunctions(logFile: string) {
  // The CLI says that all is ready even when the functions did not load.
  const functions = await listFunctions();
  if (functions.length === 0) throw new Obstacle(`The functions did not load. See ${logFile}.`);
  await makeMissingSecrets(functions);
  await Promise.all(functions.map(warm));
}

async function listFunctions() {
  const response = await fetch(`${localUrl('functions')}/backends`);
  const { backends }: { backends: { functionTriggers: EmulatedFunction[] }[] } =
    await response.json();
  return backends.flatMap((backend) => backend.functionTriggers);
}

/** Without a local value, the emulator would ask Google for the secret when the function starts. */
async function makeMissingSecrets(functions: EmulatedFunction[]) {
  const stored = (await readFile(SECRETS_FILE, { encoding: 'utf8', flag: 'a+' })).split('\n');
  const names = functions.flatMap((each) => each.secretEnvironmentVariables.map(({ key }) => key));
  for (const name of uniq(names)) {
    if (stored.some((line) => line.startsWith(`${name}=`))) continue;
    await appendFile(SECRETS_FILE, `${name}=${randomBytes(32).toString('base64')}\n`);
  }
}

/** Starts the function's process without running it. The emulator numbers a trigger's address. */
async function warm({ name, eventTrigger }: EmulatedFunction) {
  const response = await fetch(`${functionUrl(eventTrigger ? `${name}-0` : name)}/__/health`);
  await response.text();
}
