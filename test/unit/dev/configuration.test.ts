import { isBuiltin } from 'node:module';
import { build } from 'esbuild';
import { expect, test } from 'vitest';
import { LOOPBACK, PORTS } from '@/dev/addresses';
import emulated from '@/firebase.dev.json';
import deployed from '@/functions/package.json';
import root from '@/package.json';

const { metafile } = await build({
  entryPoints: ['functions/src/index.ts'],
  bundle: true,
  platform: 'node',
  packages: 'external',
  metafile: true,
  write: false,
});

test('the deployed functions declare each package that they load, at the tested version', () => {
  const tested = { ...root.dependencies, ...root.devDependencies };
  const loaded = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter((path) => !isBuiltin(path))
    .map((path) => path.match(/^(@[^/]+\/)?[^/]+/)[0]);

  expect(loaded).toContain('firebase-functions');
  expect(deployed.dependencies).toMatchObject(
    Object.fromEntries(loaded.map((name) => [name, tested[name]])),
  );
});

test('the deployed functions hold only functions/ and domain/', () => {
  const folders = Object.keys(metafile.inputs).map((file) => file.split('/')[0]);
  expect(new Set(folders)).toEqual(new Set(['functions', 'domain']));
});

test.each(['auth', 'firestore', 'functions'])('the app knows where the %s emulator is', (name) => {
  expect(emulated.emulators[name]).toEqual({ host: LOOPBACK, port: PORTS[name] });
});
