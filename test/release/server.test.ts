import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK } from '@/dev/addresses';
import { emulatorSettings } from '@/dev/emulators';
import { accountApi } from '@/domain/account/api';
import { connectBackend } from '@/services/backend';
import { waitForCode } from '@/test/support/inbox';
import { readFile } from 'node:fs/promises';

test('the server that runs here is the release, with nothing of dev/ in it', async () => {
  const bundle = await readFile('dev/functions/dist/index.js', 'utf8');
  const folders = [...bundle.matchAll(/^\/\/ (\w+)\/\S+\.ts$/gm)].map(([, folder]) => folder);
  expect(new Set(folders)).toEqual(new Set(['domain', 'functions']));
});

test('the release server signs a member up by a mailed code', async () => {
  const { call, auth, openFirestore } = connectBackend(
    emulatorSettings(LOOPBACK),
    'release',
    inMemoryPersistence,
  );
  onTestFinished(() => deleteApp(auth.app));
  const names = { displayName: 'Noor Haddad', username: 'noor' };
  const contact = 'noor@example.com';

  await call(accountApi.requestSignUp, { ...names, contact });
  const { uid, token } = await call(accountApi.signUp, {
    ...names,
    contact,
    password: 'tomorrow 2',
    code: await waitForCode(contact),
    deviceName: 'Test phone',
  });
  await signInWithCustomToken(auth, token);

  const profile = await getDoc(doc(openFirestore().firestore, 'profiles', uid));
  expect(profile.data()).toMatchObject(names);
});
