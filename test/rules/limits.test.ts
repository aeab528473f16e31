import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { range } from 'es-toolkit';
import { doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK, PORTS } from '@/dev/addresses';
import { annotationIdFor, messageIdFor } from '@/domain/chat/ids';
import { MAX_POLL_OPTIONS } from '@/domain/chat/limits';
import { pairId } from '@/domain/ids';
import { HOUR } from '@/domain/time';
import { scratchFirestore, writeAll } from '@/test/support/bench/reads';
import { fullGroup, heaviestContent } from '@/test/support/limits/heaviest';
import { assertFails, assertSucceeds, newId } from '@/test/support/rules';

const memberIds = fullGroup();
const [uid, peerId] = memberIds;
const now = serverTimestamp();

const lookUps = (count) =>
  range(count)
    .map((n) => `!exists(/databases/$(database)/documents/nothing/n${n})`)
    .join(' && ');
const expressions = (count) => `[${range(count)}] != null`;

/** A member's Firestore in a new project, with these rules and documents. */
async function memberUnder(rules, documents = {}) {
  const admin = scratchFirestore();
  const environment = await initializeTestEnvironment({
    projectId: admin.projectId,
    firestore: { host: LOOPBACK, port: PORTS.firestore, rules },
  });
  onTestFinished(() => Promise.all([environment.cleanup(), admin.terminate()]));
  await writeAll(admin, Object.entries(documents));
  return environment.authenticatedContext(uid, { deviceId: 'phone' }).firestore();
}

test('the emulator stops a rule at 10 look-ups and 1,000 expressions, as production does', async () => {
  const db = await memberUnder(`
    rules_version = '2';
    service cloud.firestore {
      match /databases/{database}/documents {
        match /lookUps/within { allow write: if ${lookUps(10)}; }
        match /lookUps/beyond { allow write: if ${lookUps(11)}; }
        match /expressions/within { allow write: if ${expressions(990)}; }
        match /expressions/beyond { allow write: if ${expressions(1000)}; }
      }
    }`);
  for (const limit of ['lookUps', 'expressions']) {
    await assertSucceeds(setDoc(doc(db, limit, 'within'), {}));
    await assertFails(setDoc(doc(db, limit, 'beyond'), {}));
  }
});

test('the costliest requests leave 6 look-ups and 200 expressions to spare', async () => {
  const real = readFileSync('firestore.rules', 'utf8');
  const burdened = real
    .replaceAll(/: if ([^;]+);/g, ': if spendTheSpare() && ($1);')
    .replace(
      'function ',
      () => `function spendTheSpare() { return ${lookUps(6)} && ${expressions(200)}; } function `,
    );
  expect(burdened.match(/: if spendTheSpare/g)).toHaveLength(real.match(/^ *allow /gm).length);

  const group = { id: 'group', type: 'group', memberIds };
  const direct = { id: pairId(uid, peerId), type: 'direct', memberIds: [uid, peerId] };
  const db = await memberUnder(burdened, {
    'devices/phone': { uid },
    [`conversations/${group.id}`]: group,
    [`conversations/${direct.id}`]: direct,
    [`connections/${direct.id}`]: { status: 'accepted' },
    'statuses/a': { ownerId: peerId, expiresAt: new Date(Date.now() + HOUR) },
    'callLogs/a': { state: 'answered', deviceIds: ['phone'] },
  });

  async function send(chat, body, id = messageIdFor(uid, newId())) {
    const ref = doc(db, `conversations/${chat.id}/messages/${id}`);
    const envelope = { conversationId: chat.id, senderId: uid, to: chat.memberIds };
    await assertSucceeds(
      setDoc(ref, { ...body, ...envelope, sentAt: now, updatedAt: now, deletedForAll: false }),
    );
    return ref;
  }
  const annotate = (chat, annotation) => send(chat, annotation, annotationIdFor(uid, annotation));

  const { poll, video } = heaviestContent(uid);
  await send(group, video);
  await send(direct, video);
  const asked = await send(group, poll);
  await annotate(group, { kind: 'vote', targetId: asked.id, choices: range(MAX_POLL_OPTIONS) });
  const said = await send(direct, { kind: 'text', text: 'Hello' });
  await annotate(direct, { kind: 'reaction', targetId: said.id, emoji: '👍' });
  await assertSucceeds(updateDoc(said, { text: video.text, isEdited: true, updatedAt: now }));

  await assertSucceeds(getDoc(doc(db, 'statuses/a')));
  const view = { statusId: 'a', viewerId: uid, viewedAt: now };
  await assertSucceeds(setDoc(doc(db, `statuses/a/views/${uid}`), view));
  const pulse = { authorId: uid, kind: 'pulse', at: now };
  await assertSucceeds(setDoc(doc(db, `callLogs/a/signals/${uid}_pulse`), pulse));
});
