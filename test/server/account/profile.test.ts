import { expect, test } from 'vitest';
import { accountApi } from '@/domain/account/api';
import { peopleApi } from '@/domain/people/api';
import { db } from '@/test/support/admin';
import { admit, openPhone } from '@/test/support/client';
import { localPhoto } from '@/test/support/mediaFiles';
import { isStored } from '@/test/support/mediaStore';
import { createMember, newDetails } from '@/test/support/members';

test('a new username is found by search, and frees the old one', async () => {
  const member = await createMember();
  const [own, other] = await Promise.all([admit(member), createMember().then(admit)]);
  const search = (text) => other.call(peopleApi.search, { text });
  const takeOld = () =>
    other.call(accountApi.rename, { ...member, username: `@${member.username.toUpperCase()}` });
  await expect(takeOld()).rejects.toMatchObject({ code: 'already-exists', field: 'username' });

  const { displayName, username } = newDetails();
  await own.call(accountApi.rename, { displayName, username, deletedAt: 1 });
  await own.call(accountApi.rename, { displayName, username });

  expect(await search(username)).toMatchObject([{ uid: member.uid, displayName }]);
  expect(await search(member.username)).toEqual([]);
  await takeOld();
});

test("a photo must be one's own, and the one before it is erased", async () => {
  const [phone, other] = await Promise.all([
    createMember().then(openPhone),
    createMember().then(admit),
  ]);
  const upload = async () => (await phone.media.publish(await localPhoto())).mediaKey;
  const setPhoto = ({ call }, mediaKey) => call(accountApi.setPhoto, { mediaKey });
  const [first, second] = [await upload(), await upload()];
  await expect(setPhoto(other, first)).rejects.toMatchObject({ code: 'permission-denied' });

  for (const key of [first, second, second]) await setPhoto(phone, key);
  expect((await db.doc(`profiles/${phone.uid}`).get()).get('avatarUrl')).toBe(second);
  expect([await isStored(first), await isStored(second)]).toEqual([false, true]);

  await setPhoto(phone, null);
  expect(await isStored(second)).toBe(false);
});
