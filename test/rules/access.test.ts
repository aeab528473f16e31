import { difference } from 'es-toolkit';
import { serverTimestamp, Timestamp } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { pairId } from '@/domain/ids';
import { HOUR } from '@/domain/time';
import { namesIn, namesInRules, namesInServer } from '@/test/support/pathNames';
import {
  asMember,
  asNobody,
  asSignedOutDevice,
  asUnadmitted,
  newId,
  seed,
} from '@/test/support/rules';
import { whoMay } from '@/test/support/whoMay';

// Ana owns every document below, and Ben is the other party to it.
const [ana, ben] = [newId(), newId()];
const callers = {
  owner: await asMember(ana),
  otherParty: await asMember(ben),
  stranger: await asMember(),
  unadmittedToken: asUnadmitted(ana),
  signedOutDevice: asSignedOutDevice(ana),
  noToken: asNobody(),
};

const OWNER = ['owner'];
const BOTH = ['owner', 'otherParty'];
const MEMBERS = ['owner', 'otherParty', 'stranger'];
const CLOSED = { get: [], list: [], create: [], update: [], delete: [] };

const now = serverTimestamp();
const inHours = (hours) => Timestamp.fromMillis(Date.now() + hours * HOUR);
const id = `${ana}_0123456789abcdef`;
const both = [ana, ben];
const pair = pairId(ana, ben);
const [profile, chat] = [`profiles/${ana}`, `conversations/${pair}`];
const [call, game] = [`callLogs/${id}`, `ludoGames/${id}`];
const bensStatusId = `${ben}_1`;

const envelope = { conversationId: pair, senderId: ana, to: both, sentAt: now, updatedAt: now };
const message = { ...envelope, kind: 'text', text: 'Hello', deletedForAll: false };
const edit = { text: 'Hullo', isEdited: true, updatedAt: now };
const marks = {
  deliveredUpTo: inHours(-2),
  readUpTo: inHours(-2),
  deliveredAt: null,
  readAt: null,
};
const receipt = { ...marks, userId: ana, to: both, messageId: null, updatedAt: now };
const delivery = { deliveredUpTo: inHours(-1), deliveredAt: now, messageId: id, updatedAt: now };
const conversation = { type: 'direct', memberIds: both, adminIds: [ana] };
const connection = { status: 'accepted', memberIds: both };
const block = { blockerId: ana, blockedId: ben };
const report = { reporterId: ana, targetUserId: ben, status: 'open' };
const settings = { to: [ana], updatedAt: now, isPinned: true };
const callLog = { state: 'ringing', memberIds: both, deviceIds: [callers.owner.deviceId] };
const pulse = { authorId: ana, kind: 'pulse', at: now };
const status = { ownerId: ana, expiresAt: inHours(1) };
const view = { statusId: bensStatusId, viewerId: ana, viewedAt: now };
const lock = { senderId: ana, recipientId: ben, state: 'locked', opensAt: inHours(24) };
const hastening = { state: 'openable', opensAt: now };

/** `change` is the update to try. Whoever `allowed` does not name for an operation is refused it. */
function row(path, data, allowed, change = data) {
  return { name: namesIn(path).join('/'), path, data, change, allowed: { ...CLOSED, ...allowed } };
}

// prettier-ignore
const TABLE = [
  row(profile,                                 { username: 'ana' },      { get: MEMBERS }),
  row(`${profile}/private/account`,            { twoStepEnabled: true }, { get: OWNER }, { twoStepEnabled: false }),
  row(`${profile}/private/notifications`,      { message: false },       { get: OWNER, create: OWNER, update: OWNER }),
  row(`devices/${id}`,                         { uid: ana },             { get: OWNER, list: OWNER }, { pushAddress: 'mine' }),
  row(`lapsedDevices/${id}`,                   { uid: ana },             CLOSED),
  row('usernames/@ana',                        { uid: ana },             CLOSED),
  row(`contacts/${id}`,                        { uid: ana },             CLOSED),
  row(`codes/${id}`,                           { tries: 0 },             CLOSED),
  row(`rateLimits/${id}`,                      { used: 0 },              CLOSED),
  row(`erasures/${ana}`,                       { eraseMessages: true },  CLOSED),

  row(`connections/${pair}`,                   connection,               { get: BOTH, list: BOTH }),
  row(`${profile}/friends/${ben}`,             { username: 'ben' },      { get: OWNER, list: OWNER }),
  row(`blocks/${ana}_${ben}`,                  block,                    { get: OWNER, list: OWNER }),
  row(`blockChanges/${id}`,                    block,                    CLOSED),
  row(`reports/${id}`,                         report,                   CLOSED, { status: 'reviewed' }),

  row(chat,                                    conversation,             { get: BOTH, list: BOTH }, { adminIds: both }),
  row(`${chat}/messages/${id}`,                message,                  { get: BOTH, list: BOTH, create: OWNER, update: OWNER }, edit),
  row(`${chat}/receipts/${ana}`,               receipt,                  { get: BOTH, list: BOTH, update: OWNER }, delivery),
  row(`${chat}/receipts/summary`,              { to: both },             { get: BOTH, list: BOTH }, { allRead: now }),
  row(`${chat}/chatSettings/${ana}`,           settings,                 { get: OWNER, list: OWNER, create: OWNER, update: OWNER }),
  row(`${chat}/typing/${ana}`,                 { typedAt: now },         { get: BOTH, list: BOTH, create: OWNER, update: OWNER }),

  row(call,                                    callLog,                  { get: BOTH, list: BOTH }, { state: 'answered' }),
  row(`${call}/signals/${ana}_pulse`,          pulse,                    { get: BOTH, list: BOTH, create: OWNER, update: OWNER }),

  row(`statuses/${id}`,                        status,                   { get: BOTH, list: OWNER }, { expiresAt: inHours(48) }),
  row(`statuses/${bensStatusId}/views/${ana}`, view,                     { get: BOTH, list: BOTH, create: OWNER }),

  row(`futureLocks/${id}`,                     lock,                     { get: OWNER, list: OWNER }, hastening),
  row(`${profile}/receivedLocks/${id}`,        lock,                     { get: OWNER, list: OWNER }, hastening),
  row(`futureLockSeals/${id}`,                 lock,                     CLOSED),

  row(game,                                    { playerIds: both },      { get: BOTH, list: BOTH }, { lastRoll: 6 }),
  row(`${game}/logPages/24`,                   { entries: [] },          { get: BOTH, list: BOTH }),
  row(`ludoSeeds/${id}`,                       { seed: 'secret' },       CLOSED),

  row(`unnamed/${ana}`,                        { uid: ana },             CLOSED),
];

beforeAll(() =>
  seed({
    ...Object.fromEntries(TABLE.map(({ path, data }) => [path, data])),
    [`statuses/${bensStatusId}`]: { ...status, ownerId: ben },
  }),
);

test.each(TABLE)('who may get, list, create, update and delete $name', async (document) => {
  expect(await whoMay(callers, document)).toEqual(document.allowed);
});

test.each([
  ['the rules name', namesInRules(), ['profiles', 'notifications', 'views', 'logPages']],
  ["the server's source names", namesInServer(), ['codes', 'rateLimits', 'typing', 'logPages']],
])('the table has every collection that %s', (_, found, known) => {
  const inTable = TABLE.flatMap(({ path }) => namesIn(path));
  expect(found).toEqual(expect.arrayContaining(known));
  expect(difference(found, inTable)).toEqual([]);
});
