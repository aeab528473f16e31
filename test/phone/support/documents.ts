import { Timestamp } from 'firebase/firestore';
import { hashSeed, rollDie } from '@/domain/ludo/dice';
import { recordEvent } from '@/domain/ludo/game';
import { startGame } from '@/domain/ludo/invitation';
import { legalMoves } from '@/domain/ludo/moves';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

const now = Date.now();
const fromNow = (span) => Timestamp.fromMillis(now + span);
const earlier = fromNow(-MINUTE);
const memberIds = ['ana', 'ben'];

const card = (displayName) => ({
  displayName,
  username: displayName.split(' ')[0].toLowerCase(),
  avatarUrl: null,
});
const frame = { width: 800, height: 600, placeholder: null };
const mediaKey = (digit) => `ben_${String(digit).repeat(32)}`;
export const photo = { kind: 'photo', ...frame, mediaKey: mediaKey(1), text: 'The lake' };
export const video = {
  kind: 'video',
  ...frame,
  durationSec: 12,
  mediaKey: mediaKey(2),
  text: 'The dive',
};

function conversation(id, fields, bodies) {
  const times = { createdAt: earlier, updatedAt: earlier, lastMessageAt: earlier };
  const messages = bodies.map((body, index) => {
    const sentAt = fromNow(-MINUTE + (index + 1) * SECOND);
    const envelope = {
      conversationId: id,
      senderId: 'ben',
      to: memberIds,
      sentAt,
      updatedAt: sentAt,
    };
    return [`conversations/${id}/messages/m${index}`, { ...envelope, ...body }];
  });
  return {
    [`conversations/${id}`]: { memberIds, photoUrl: null, ...times, ...fields },
    ...Object.fromEntries(messages),
  };
}

const lock = (state, opensIn) => ({
  senderId: 'ben',
  recipientId: 'ana',
  createdAt: fromNow(-9 * DAY),
  opensAt: fromNow(opensIn),
  state,
  openedAt: state === 'opened' ? earlier : null,
  revision: 'first',
});

const seed = 'a fixed seed';
const invitation = {
  mode: 'classic',
  state: 'inviting',
  hostId: 'ana',
  playerIds: memberIds,
  pendingIds: [],
  declinedIds: [],
  teams: null,
  seedHash: hashSeed(seed),
  salts: { ben: '1'.repeat(32) },
};
const running = startGame(invitation, '0'.repeat(32), now);

function playedOut(game) {
  if (game.state !== 'active') return { ...game, seed };
  const [move] = legalMoves(game);
  const event = move
    ? { kind: 'move', token: move.token }
    : { kind: 'roll', value: rollDie({ ...game, seed }, game.rollCount) };
  return playedOut(recordEvent(game, { ...event, uid: game.turnUserId }, now));
}

const game = (id, fields) => ({ [`ludoGames/${id}`]: { ...fields, id, deadline: fromNow(HOUR) } });
const status = (ownerId, content) => ({
  ...content,
  ownerId,
  createdAt: earlier,
  expiresAt: fromNow(DAY),
});

export const ringingCall = {
  id: 'call',
  conversationId: 'ana_ben',
  kind: 'video',
  callerId: 'ben',
  calleeId: 'ana',
  memberIds,
  deviceIds: ['bens-phone'],
  state: 'ringing',
  outcome: null,
  startedAt: now,
  answeredAt: null,
  endedAt: null,
  deadline: now + HOUR,
};

/** What the server holds for Ana, by path. */
export const documents = {
  'profiles/ana': card('Ana Silva'),
  'profiles/ben': card('Ben Okafor'),
  'profiles/cleo': card('Cleo Marsh'),
  'profiles/dev': card('Dev Patel'),
  'profiles/eve': card('Eve Lund'),
  'profiles/ana/private/account': { contact: 'ana@example.com', twoStepEnabled: false },
  'profiles/ana/friends/ben': {
    ...card('Ben Okafor'),
    statuses: [{ id: 'dive', createdAt: now - MINUTE }],
  },
  'profiles/ana/friends/cleo': card('Cleo Marsh'),
  'connections/ana_dev': {
    requesterId: 'dev',
    addresseeId: 'ana',
    memberIds: ['ana', 'dev'],
    status: 'pending',
    createdAt: earlier,
    waitsUntil: {},
  },
  'blocks/ana_eve': { blockerId: 'ana', blockedId: 'eve' },
  'devices/phone': { uid: 'ana', name: 'Pocket phone', admittedAt: earlier },
  'devices/tablet': { uid: 'ana', name: 'Kitchen tablet', admittedAt: earlier },

  ...conversation('ana_ben', { type: 'direct', name: null, adminIds: [] }, [
    { kind: 'text', text: 'Swim tomorrow?', senderId: 'ana' },
    { kind: 'text', text: 'At nine', replyTo: { id: 'm0', senderId: 'ana' } },
    { kind: 'reaction', targetId: 'm0', emoji: '👍' },
    photo,
    video,
    { kind: 'voice', durationSec: 7, waveform: '19f4', mediaKey: mediaKey(3), text: '' },
    { kind: 'call', callKind: 'voice', outcome: 'missed', durationSec: 0 },
    { kind: 'deleted' },
  ]),
  ...conversation('group-swimmers', { type: 'group', name: 'Swimmers', adminIds: ['ana'] }, [
    { kind: 'group', event: 'created', targetIds: [], name: 'Swimmers', senderId: 'ana' },
    { kind: 'poll', text: 'Where to?', options: ['North shore', 'The pier'], allowsSeveral: false },
    ...[4, 5].map((digit) => ({ ...photo, text: '', mediaKey: mediaKey(digit), albumId: 'trip' })),
  ]),

  'statuses/dive': status('ben', video),
  'statuses/own': status('ana', { kind: 'text', text: 'Gone swimming', bgColor: 'Ocean' }),
  'statuses/own/views/ben': { statusId: 'own', viewerId: 'ben', viewedAt: earlier },

  'profiles/ana/receivedLocks/locked': lock('locked', 3 * DAY),
  'profiles/ana/receivedLocks/opened': lock('opened', -DAY),

  ...game('inviting', invitation),
  ...game('running', running),
  ...game('finished', playedOut(running)),
};
