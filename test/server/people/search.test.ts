import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { peopleApi } from '@/domain/people/api';
import { searchFieldsOf } from '@/domain/people/search';
import { db } from '@/test/support/admin';
import { randomId } from '@/test/support/client';
import { createMember } from '@/test/support/members';
import { block } from '@/test/support/people';
import { newCaller } from '@/test/support/peopleCallers';

const newWord = () => `w${randomId().slice(0, 10)}`;
const found = async (member, text) =>
  (await member.call(peopleApi.search, { text })).map(({ uid }) => uid);

test('jose, JOSÉ and garc find José García, and the answer holds no contact', async () => {
  const [ana, jose] = await Promise.all([
    newCaller(),
    createMember({ displayName: 'José García' }),
  ]);
  for (const text of ['jose', 'JOSÉ', 'garc', 'garcia jo'])
    expect(await found(ana, text)).toContain(jose.uid);

  expect(await found(ana, jose.contact)).toEqual([]);
  expect(await ana.call(peopleApi.search, { text: `@${jose.username}` })).toEqual([
    {
      uid: jose.uid,
      username: jose.username,
      displayName: 'José García',
      avatarUrl: null,
      isDeleted: false,
    },
  ]);
});

test('signs that mean something to Firestore stay text', async () => {
  const displayName = `a.b \`c\` d/e [f]* \\g ${newWord()}`;
  const [ana, odd] = await Promise.all([newCaller(), createMember({ displayName })]);
  expect(await found(ana, displayName)).toEqual([odd.uid]);
  expect(await found(ana, '__name__')).toEqual([]);
});

test('a search leaves out oneself and both sides of a block', async () => {
  const displayName = newWord();
  const [ana, ben, cleo] = await Promise.all([
    newCaller({ displayName }),
    newCaller({ displayName }),
    createMember({ displayName }),
  ]);
  await block(ana, ben);
  expect(await found(ana, displayName)).toEqual([cleo.uid]);
  expect(await found(ben, displayName)).toEqual([cleo.uid]);
  expect(await found(ben, ana.username)).toEqual([]);
});

test('a whole username comes first, however many share its start', async () => {
  const username = newWord();
  const crowd = db.batch();
  for (const index of range(40)) {
    const names = { username: `${username}${index}`, displayName: 'Aaron' };
    crowd.set(db.doc(`profiles/00${randomId()}`), {
      ...names,
      ...searchFieldsOf(names),
      avatarUrl: null,
      deletedAt: null,
    });
  }
  const [ana, holder] = await Promise.all([
    newCaller(),
    createMember({ username }),
    crowd.commit(),
  ]);
  expect((await found(ana, username))[0]).toBe(holder.uid);
});
