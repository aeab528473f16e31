import { isEqual, partition, sortBy, xor } from 'es-toolkit';
import { FIRST_REACTION, tokenIn } from './actions';

// What each device should hold is worked out here from the server's documents, with none of chat's own code.

async function readServer({ lab }) {
  const [messages, receipts] = await Promise.all(
    ['messages', 'receipts'].map((name) => lab.db.collectionGroup(name).get()),
  );
  const all = messages.docs.map((each) => ({
    ...each.data(),
    id: each.id,
    sentAt: each.get('sentAt').toMillis(),
    committedAt: each.createTime.valueOf(),
  }));
  return {
    messages: sortBy(
      all.filter((each) => !each.targetId),
      ['sentAt', 'id'],
    ),
    annotations: all.filter((each) => each.targetId),
    receipts: receipts.docs.map((each) => ({
      ...each.data(),
      conversationId: each.ref.parent.parent.id,
    })),
  };
}

function* auditAttempts(world, { messages, annotations }, screens) {
  const lastSentAt = new Map();
  const mayBeOut = (uid, conversationId) =>
    uid === world.drifter.uid && conversationId === world.groupId;

  for (const attempt of world.attempts) {
    const { token, device, conversationId } = attempt;
    const copies = messages.filter(
      ({ id, text }) => tokenIn(text) === token || id === attempt.revisedId,
    );
    const [sent] = copies;
    const isShownFailed = screens
      .find((screen) => screen.device === device && screen.chat.id === conversationId)
      .messages.some(({ state, content }) => state === 'failed' && content.text === token);

    if (copies.length > 1) yield `${token} was sent ${copies.length} times`;
    if (sent && (attempt.isRefused || isShownFailed))
      yield `${token} was sent, though its sender was told otherwise`;
    if (!sent && attempt.isAccepted && !(isShownFailed && mayBeOut(device.uid, conversationId)))
      yield `${token} was lost`;
    if (!sent) continue;

    if (!attempt.isPhoto) {
      if (sent.sentAt < lastSentAt.get(device.name + conversationId))
        yield `${token} overtook an earlier message`;
      lastSentAt.set(device.name + conversationId, sent.sentAt);
    }
    if (attempt.isEdited && sent.text !== `${token} edited`) yield `${token} lost its edit`;
    if (attempt.isDeleted && 'text' in sent) yield `${token} outlived its deletion`;
    const reaction = annotations.find(
      ({ kind, targetId }) => kind === 'reaction' && targetId === sent.id,
    );
    const mayBeRefused = sent.deletedForAll || mayBeOut(attempt.reactorId, conversationId);
    if (attempt.emoji && !mayBeRefused && reaction?.emoji !== attempt.emoji)
      yield `${token} lost its reaction`;
  }
}

/** The rules judge a message when it commits, which under load is long after it was stamped. */
function* auditRecipients({ groupId, drifter }, { messages }) {
  const inGroup = messages.filter(({ conversationId }) => conversationId === groupId);
  let isIn;
  for (const { id, kind, event, to } of sortBy(inGroup, ['committedAt'])) {
    if (kind === 'group') isIn = event !== 'removed';
    else if (to.includes(drifter.uid) !== isIn) yield `${id} was addressed to the wrong members`;
  }
}

/** A mark is a time, so it also covers a message that was stamped before it and committed after. */
function* auditBlueTicks({ blueTicks }, { messages, annotations }) {
  for (const { conversationId, uid, tick, viewedAt } of blueTicks) {
    const covered = messages.filter(
      (each) => each.conversationId === conversationId && each.sentAt <= tick,
    );
    const marked = covered.filter(({ sentAt }) => sentAt === tick);
    const unseen = covered
      .filter(({ senderId, text, sentAt }) => senderId !== uid && text && sentAt > viewedAt)
      .filter(({ committedAt }) => marked.every((each) => committedAt <= each.committedAt))
      .find(
        ({ id }) =>
          !annotations.some(({ targetId, senderId }) => targetId === id && senderId === uid),
      );
    if (unseen) yield `${unseen.text} turned blue before ${uid} had looked at it`;
  }
}

function* auditScreen({ device: { name, uid }, chat, messages: shown }, server) {
  const [addressed, withheld] = partition(server.annotations, ({ to }) => to.includes(uid));
  // One who was out of the group when a reaction changed keeps what they had, and never gets the new one.
  const isKeptFromBefore = (id, emoji) =>
    emoji === FIRST_REACTION &&
    withheld.some(
      (each) => each.targetId === id && each.kind === 'reaction' && each.emoji !== emoji,
    );
  const on = ({ id }, kind) =>
    addressed.filter((each) => each.targetId === id && each.kind === kind);
  const due = server.messages.filter(
    (each) =>
      each.conversationId === chat.id &&
      each.to.includes(uid) &&
      !on(each, 'hide').some(({ senderId }) => senderId === uid),
  );

  const expected = due.map((each) =>
    [
      each.id,
      each.text,
      each.deletedForAll ? [] : on(each, 'reaction').map(({ emoji }) => emoji),
    ].join(),
  );
  const actual = shown
    .filter(({ state }) => state !== 'failed')
    .map(({ id, content, reactions }) =>
      [
        id,
        content.text,
        reactions.map(({ emoji }) => emoji).filter((emoji) => !isKeptFromBefore(id, emoji)),
      ].join(),
    );
  if (!isEqual(actual, expected))
    yield `${name} differs from the server in ${chat.id}: ${xor(actual, expected).join(' | ') || 'order'}`;

  const receipts = server.receipts.filter(
    ({ conversationId, userId }) => conversationId === chat.id && userId,
  );
  const own = receipts.find(({ userId }) => userId === uid);
  if (chat.isMember !== Boolean(own)) yield `${name} is wrong about being in ${chat.id}`;
  if (!own) return;

  const unread = due.filter(
    ({ senderId, text, sentAt }) => senderId !== uid && text && sentAt > own.readUpTo.toMillis(),
  );
  if (chat.unreadCount !== unread.length)
    yield `${name} counts ${chat.unreadCount} unread in ${chat.id}, not ${unread.length}`;
  if (unread.some(({ sentAt }) => sentAt > own.deliveredUpTo.toMillis()))
    yield `${name} owes a receipt in ${chat.id}`;

  const counted = receipts.filter((receipt) => chat.type === 'group' || receipt !== own);
  for (const mark of ['deliveredUpTo', 'readUpTo']) {
    const lowest = Math.min(...counted.map((receipt) => receipt[mark].toMillis()));
    if (chat.ticks[mark] !== lowest)
      yield `${name} has ${mark} at ${chat.ticks[mark]} in ${chat.id}, not ${lowest}`;
  }
}

async function scrollThrough(device, chat) {
  const timeline = device.phone.chat.timeline(chat.id);
  const unsubscribe = timeline.subscribe(() => {});
  do {
    await Promise.all([timeline.loadOlder(), timeline.loadNewer()]);
  } while (timeline.get().hasOlder || timeline.get().hasNewer);
  unsubscribe();
  return { device, chat, messages: timeline.get().messages };
}

/** A sentence for each promise that does not hold at this moment. */
export async function audit(world) {
  const server = await readServer(world);
  const screens = await Promise.all(
    world.devices.flatMap((device) =>
      device.phone.chat.inbox.get().chats.map((chat) => scrollThrough(device, chat)),
    ),
  );
  return [
    ...auditAttempts(world, server, screens),
    ...auditRecipients(world, server),
    ...auditBlueTicks(world, server),
    ...screens.flatMap((screen) => [...auditScreen(screen, server)]),
  ];
}
