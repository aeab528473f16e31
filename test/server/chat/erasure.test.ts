import { expect, test } from 'vitest';
import { pairId } from '@/domain/ids';
import { eraseMember, eraseSentContent } from '@/functions/src/chat/erasure';
import { db, serverContext } from '@/test/support/admin';
import { newGroup, post, watch } from '@/test/support/chat';
import { openPhone } from '@/test/support/client';
import { localPhoto } from '@/test/support/mediaFiles';
import { isStored } from '@/test/support/mediaStore';
import { createMember } from '@/test/support/members';
import { connect } from '@/test/support/people';

test('an erased member leaves only sent messages, and can have those emptied too', async () => {
  const [a, b, c, groupId] = await newGroup();
  const id = pairId(a.uid, b.uid);
  const greeting = await post(b, id, 'Hello');
  const [ana, ben] = await Promise.all([openPhone(a), openPhone(b)]);
  const [direct, group] = [watch(ben, id), watch(ben, groupId)];
  ana.chat.announceTyping(id);
  await ana.chat.react(greeting, '👋');
  await ana.chat.deleteForMe(greeting);
  await ana.chat.changeSettings(id, { isPinned: true });
  await ana.chat.sendMedia(id, [await localPhoto({ color: 'teal' })], { caption: 'Goodbye' });
  await expect.poll(direct.texts).toEqual(['Hello', 'Goodbye']);
  await expect.poll(() => direct.messages()[0].reactions).toHaveLength(1);
  const { mediaKey } = direct.last().content;
  await ana.kill();

  const context = await serverContext();
  const sizes = () =>
    Promise.all(
      ['messages', 'receipts', 'chatSettings', 'typing'].map(
        async (name) => (await db.collection(`conversations/${id}/${name}`).get()).size,
      ),
    );
  expect(await sizes()).toEqual([4, 2, 1, 1]);
  await eraseMember(context, a.uid);
  await eraseMember(context, a.uid);
  expect(await sizes()).toEqual([3, 1, 0, 0]);
  await expect.poll(group.chat).toMatchObject({ memberIds: [b.uid, c.uid], adminIds: [b.uid] });

  await eraseSentContent(context, a.uid);
  await expect.poll(direct.texts).toEqual(['Hello', 'deleted']);
  await expect.poll(() => direct.messages()[0].reactions).toEqual([]);
  expect(await isStored(mediaKey)).toBe(false);

  const writeTimes = async () =>
    (await db.collection(`conversations/${id}/messages`).get()).docs.map((each) => each.updateTime);
  const afterFirstPass = await writeTimes();
  await eraseSentContent(context, a.uid);
  expect(await writeTimes()).toEqual(afterFirstPass);

  await ben.kill();
  await db.doc(`profiles/${a.uid}`).delete();
  await eraseMember(context, b.uid);
  expect(await sizes()).toEqual([0, 0, 0, 0]);
  expect((await db.doc(`conversations/${id}`).get()).exists).toBe(false);
});

test('two who delete their accounts at once leave no receipt behind', async () => {
  const [ana, ben] = await Promise.all([createMember(), createMember()]);
  await connect(ana, ben);
  const receipts = db.collection(`conversations/${pairId(ana.uid, ben.uid)}/receipts`);
  expect((await receipts.get()).size).toBe(2);

  for (const { uid } of [ana, ben]) await db.doc(`profiles/${uid}`).delete();
  for (const { uid } of [ana, ben]) await eraseMember(await serverContext(), uid);
  expect((await receipts.get()).size).toBe(0);
});
