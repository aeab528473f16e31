import { readFile } from 'node:fs/promises';
import { beforeAll, expect, test } from 'vitest';
import { dependencies as standInPackages } from '@/dev/package.json';
import { MINUTE } from '@/domain/time';
import { exportRelease } from '@/test/support/releaseBundles';

const notForPhones = [
  ...Object.keys(standInPackages),
  'firebase-admin',
  'react-native-gifted-chat',
];

let bundles;
beforeAll(async () => {
  bundles = await exportRelease('--no-bytecode', '--no-minify');
}, 15 * MINUTE);

test.each(['ios', 'android'])('the %s bundle holds the app and no stand-in', async (platform) => {
  const { sources } = JSON.parse(await readFile(`${bundles[platform]}.map`, 'utf8'));

  expect(sources).toContain('/app/startApp.tsx');
  expect(sources.filter((path) => /^\/(dev|test|functions)\//.test(path))).toEqual([]);
  const isBundled = (name) => sources.some((path) => path.includes(`/node_modules/${name}/`));
  expect(['expo-sqlite', ...notForPhones].filter(isBundled)).toEqual(['expo-sqlite']);
});
