import { expect } from 'vitest';
import { accountApi } from '@/domain/account/api';
import { callApi } from '@/domain/call/api';
import { pairId } from '@/domain/ids';
import { peopleApi } from '@/domain/people/api';
import { db } from './admin';
import { makeGroup, post as postMessage, watch } from './chat';
import { admit, openPhone, randomId } from './client';
import { released, seal } from './futurelock';
import { inviteTo, startedGame } from './ludo';
import { localPhoto } from './mediaFiles';
import { createMember } from './members';
import { block, connect, sendRequest } from './people';
import { post as postStatus, textStatus, viewersOf } from './status';

/** A member who has used every part of Morrow. */
export async function createBusyMember() {
  const [member, friend, other, asked, blocked, blocker] = await Promise.all(
    Array.from({ length: 6 }, () => createMember()),
  );
  await connect(member, friend);
  await connect(member, other);
  await sendRequest(member, asked);
  await block(member, blocked);
  await block(blocker, member);

  const chatId = pairId(member.uid, friend.uid);
  const groupId = await makeGroup(member, [friend, other]);
  const gameId = await startedGame('classic', [member, friend, other]);
  await inviteTo('classic', [member, friend]);

  const phone = await openPhone(member);
  const smallPhoto = () => localPhoto({ width: 40, height: 30 });
  const upload = async () => phone.media.publish(await smallPhoto());
  await phone.call(accountApi.setPhoto, await upload());
  await phone.push.settings.change({ message: false });
  await phone.call(peopleApi.report, { uid: blocked.uid, reportId: randomId(), reason: 'spam' });

  await postStatus(member, { ...(await upload()), text: '' });
  const statusId = await postStatus(friend, textStatus());
  phone.status.markViewed({ id: statusId, ownerId: friend.uid });
  await expect.poll(() => viewersOf(statusId)).toEqual([member.uid]);

  const attachment = await phone.futureLocks.attachments.encrypt(await smallPhoto());
  await phone.media.upload({ kind: 'sealed', mediaKey: attachment.mediaKey });
  await seal(member, friend, { attachment });
  await seal(member, member);
  await seal(friend, member);
  const deliveredLock = await released(member, friend);

  const words = `Said by the one who left ${randomId()}`;
  const received = await postMessage(friend, chatId, 'Hello');
  const [chat, group] = [chatId, groupId].map((id) => watch(phone, id));
  await expect.poll(() => chat.last() && group.events()[0]).toBeTruthy();
  await phone.chat.changeSettings(chatId, { isPinned: true });
  await phone.chat.react(received, '👍');
  await phone.chat.sendText(groupId, words);
  await phone.chat.sendMedia(chatId, [await smallPhoto()], { caption: words });
  phone.chat.announceTyping(chatId);
  await expect.poll(() => [chat.states()[1], group.states()[0]]).toEqual(['sent', 'sent']);
  const sentPhotoKey = chat.last().content.mediaKey;
  await phone.kill();

  const device = await admit(member);
  await device.call(callApi.place, { callId: randomId(), calleeId: friend.uid, kind: 'voice' });
  await db.collection('lapsedDevices').add({ uid: member.uid });

  return { member, friend, other, device, groupId, gameId, deliveredLock, words, sentPhotoKey };
}
