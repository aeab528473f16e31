import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { forEachDocument } from '../core/forEachDocument';
import { seals } from './documents';
import { rewrapEnvelope } from './envelope';
import { readKeyring } from './keyring';

// The operator runs this after a rotation, so that the older secrets can be retired.

async function rewrapAll(projectId: string | undefined) {
  if (!projectId) throw new Error('Usage: npm run rewrap -- <project id>');
  const keyring = readKeyring();
  const { version } = keyring.current;
  const all = seals(getFirestore(initializeApp({ projectId })));

  let moved = 0;
  await forEachDocument(all.where('envelope.secretVersion', '!=', version), async (seal) => {
    const envelope = rewrapEnvelope(keyring, seal.data().envelope);
    await seal.ref.update({ envelope }, { lastUpdateTime: seal.updateTime });
    moved++;
  });
  const { count } = (await all.count().get()).data();
  console.log(`Rewrapped ${moved}. All ${count} FutureLocks are under version ${version}.`);
}

rewrapAll(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
