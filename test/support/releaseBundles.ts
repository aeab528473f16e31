import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

const FOLDER = '.data/release';

/** Exports the release entry for both phones, and gives the path of each one's bundle. */
export async function exportRelease(...flags: string[]) {
  await promisify(execFile)('npm', ['run', 'build:app', '--', `--output-dir=${FOLDER}`, ...flags], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
  const { fileMetadata } = JSON.parse(await readFile(`${FOLDER}/metadata.json`, 'utf8'));
  return {
    ios: `${FOLDER}/${fileMetadata.ios.bundle}`,
    android: `${FOLDER}/${fileMetadata.android.bundle}`,
  };
}
