import { existsSync } from 'node:fs';
import path from 'node:path';

/** The full path of a program, given its name on the PATH or a path of its own. */
export function findProgram(name: string) {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.resolve(folder, name))
    .find(existsSync);
}

export const findChromium = () => findProgram(process.env.CHROMIUM_PATH ?? 'chromium');
