/**
 * Each query that filters or orders, under the file or folder that does so. Equalities come first,
 * in the order of their index. A star before the name marks a collection group.
 */
export const QUERIES = {
  'functions/src/account/deletion.ts': ['erasures: sweepAt <='],
  'functions/src/account/devices.ts': [
    'devices: uid ==',
    'devices: uid ==',
    'lapsedDevices: uid ==',
  ],
  'functions/src/account/surplusDevices.ts': ['lapsedDevices: uid =='],
  'functions/src/call/deadlines.ts': [
    'signals: kind ==',
    'callLogs: state in, deadline <=, deadline asc',
  ],
  'functions/src/call/documents.ts': ['callLogs: memberIds array-contains-any, state in'],
  'functions/src/call/ending.ts': ['callLogs: memberIds array-contains'],
  'functions/src/chat/erasure.ts': [
    '*messages: kind in, senderId ==',
    'conversations: memberIds array-contains',
    '*chatSettings: to array-contains, updatedAt asc',
  ],
  'functions/src/chat/fanOut.ts': ['receipts: deliveredUpTo asc', 'receipts: readUpTo asc'],
  'functions/src/chat/notices.ts': [
    'chatSettings: mutedUntil >',
    'blocks: blockedId ==, blockerId in',
  ],
  'functions/src/futurelock/delivery.ts': [
    'futureLocks: state ==, opensAt <=',
    'futureLockSeals: noticeOverdueAt <=',
    'futureLocks: recipientId ==, senderId ==',
  ],
  'functions/src/futurelock/erasure.ts': [
    'futureLocks: recipientId ==',
    'futureLocks: senderId ==',
  ],
  'functions/src/futurelock/rewrapCommand.ts': ['futureLockSeals: envelope.secretVersion !='],
  'functions/src/ludo/deadlines.ts': ['ludoGames: state in, deadline <=, deadline asc'],
  'functions/src/ludo/leaving.ts': ['ludoGames: playerIds array-contains, state in, deadline desc'],
  'functions/src/people/erasure.ts': [
    'connections: memberIds array-contains',
    'blocks: blockerId ==',
    'blocks: blockedId ==',
  ],
  'functions/src/people/search.ts': [
    'blocks: blockedId in, blockerId ==',
    'blocks: blockedId ==, blockerId in',
    'profiles: username ==',
    'profiles: searchKeys.ana ==, searchKeys.lopez ==',
  ],
  'functions/src/push/addresses.ts': ['devices: pushAddress ==', 'devices: uid in'],
  'functions/src/status/erasure.ts': [
    'statuses: expiresAt <=',
    'statuses: ownerId ==',
    '*views: viewerId ==',
  ],
  'functions/src/status/statuses.ts': ['statuses: ownerId ==, expiresAt >, expiresAt asc'],
  'services/account/documents.ts': ['devices: uid =='],
  'services/call/records.ts': ['callLogs: memberIds array-contains, state in'],
  'services/call/signals.ts': ['signals: authorId =='],
  'services/chat/remote/': [
    'conversations: memberIds array-contains, updatedAt >, updatedAt asc',
    '*messages: to array-contains, updatedAt >, updatedAt asc',
    '*receipts: to array-contains, updatedAt >, updatedAt asc',
    '*chatSettings: to array-contains, updatedAt >, updatedAt asc',
    'messages: to array-contains, sentAt desc, __name__ desc',
    'messages: to array-contains, kind in, sentAt desc, __name__ desc',
    'typing: typedAt desc',
    'conversations: memberIds array-contains',
  ],
  'services/futurelock/lockFeed.ts': ['futureLocks: senderId =='],
  'services/ludo/games.ts': ['ludoGames: playerIds array-contains, state in, deadline desc'],
  'services/people/peopleFeed.ts': [
    'connections: memberIds array-contains, status in',
    'blocks: blockerId ==',
  ],
  'services/status/statusFeed.ts': [
    'statuses: ownerId ==, expiresAt asc',
    '*views: viewerId ==',
    'views: viewedAt desc',
  ],
};

/** What a moderator asks in the console. */
export const OPEN_REPORTS = 'reports: status ==, createdAt asc';
