const MARKS = ['deliveredUpTo', 'readUpTo'];

/** Gives a function that checks each move of a device's ticks, across its restarts. */
export function watchTicks(world, device) {
  const seen = new Map();

  async function check(chat, mark) {
    const tick = chat.ticks[mark];
    const blame = (what) => world.violations.push(`${device.name}: ${mark} ${what} in ${chat.id}`);
    const before = seen.get(chat.id + mark) ?? 0;
    seen.set(chat.id + mark, tick);
    if (tick < before) blame('went back');
    if (tick <= before || tick <= world.startedAt) return;

    const counted = chat.peerId
      ? [chat.peerId]
      : chat.memberIds.filter((uid) => uid !== world.drifter.uid);
    for (const uid of mark === 'readUpTo' ? counted : []) {
      world.blueTicks.push({
        conversationId: chat.id,
        uid,
        tick,
        viewedAt: world.viewedAt.get(uid + chat.id) ?? 0,
      });
    }

    const { db } = world.lab;
    const receipts = await db.getAll(
      ...counted.map((uid) => db.doc(`conversations/${chat.id}/receipts/${uid}`)),
    );
    if (receipts.some((receipt) => receipt.get(mark).toMillis() < tick))
      blame('ran ahead of its receipt');
  }

  return (chats) =>
    world.underWay.push(...chats.flatMap((chat) => MARKS.map((mark) => check(chat, mark))));
}
