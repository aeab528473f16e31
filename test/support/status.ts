import { range } from 'es-toolkit';
import { postStatus } from '@/functions/src/status/posting';
import { db, serverContext } from './admin';
import { openPhone, randomId } from './client';

export const textStatus = (text = 'Hello') => ({ kind: 'text', text, bgColor: 'Ocean' }) as const;

/** Posts through the server's own code, as if `age` milliseconds ago. */
export async function post({ uid }, content, age = 0) {
  const context = await serverContext();
  const id = `${uid}_${randomId()}`;
  await postStatus({ ...context, uid, now: context.now - age }, { id, content });
  return id;
}

/** Uploads local files as a member's own, and gives the content of a status for each. */
export async function uploaded(member, ...files) {
  const phone = await openPhone(member);
  const stored = await Promise.all(files.map((file) => phone.media.publish(file)));
  await phone.kill();
  return stored.map((file) => ({ ...file, text: '' }));
}

export async function viewersOf(id) {
  return (await db.collection(`statuses/${id}/views`).get()).docs.map((view) => view.id);
}

/** Writes the mirrors of many connections with a status each, which is all that the tab reads. */
export async function seedCrowd(member, size) {
  const uids = range(size).map(randomId);
  const writer = db.bulkWriter({ throttling: false });
  for (const [index, uid] of uids.entries()) {
    const entry = { id: `${uid}_first`, createdAt: Date.now() - index * 1000 };
    const { username, displayName } = member;
    writer.set(db.doc(`profiles/${uid}/friends/${member.uid}`), {
      username,
      displayName,
      avatarUrl: null,
      statuses: [],
    });
    writer.set(db.doc(`profiles/${member.uid}/friends/${uid}`), {
      username: `friend${index}`,
      displayName: `Friend ${index}`,
      avatarUrl: null,
      statuses: [entry],
    });
  }
  await writer.close();
  return uids;
}
