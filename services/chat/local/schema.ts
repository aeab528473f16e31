export const CHAT_MIGRATIONS = [
  `CREATE TABLE chats (
     id TEXT PRIMARY KEY,
     conversation TEXT,
     searchName TEXT,
     conversationAt INTEGER NOT NULL DEFAULT 0,
     lastMessageAt INTEGER NOT NULL DEFAULT 0,
     leftAt INTEGER NOT NULL DEFAULT 0,
     settings TEXT,
     settingsAt INTEGER NOT NULL DEFAULT 0,
     draft TEXT NOT NULL DEFAULT '',

     receivedId TEXT,
     receivedUpTo INTEGER NOT NULL DEFAULT 0,
     readUpTo INTEGER NOT NULL DEFAULT 0,
     reportedDelivered INTEGER NOT NULL DEFAULT 0,
     reportedRead INTEGER NOT NULL DEFAULT 0,
     othersDelivered INTEGER NOT NULL DEFAULT 0,
     othersRead INTEGER NOT NULL DEFAULT 0,

     floor TEXT NOT NULL DEFAULT '',
     galleryFloor TEXT NOT NULL DEFAULT '',
     needsBackfill INTEGER NOT NULL DEFAULT 0,

     lastMessage TEXT,
     unreadCount INTEGER NOT NULL DEFAULT 0,
     firstUnread TEXT,

     isArchived INTEGER AS (coalesce(settings ->> 'isArchived', 0)) STORED,
     activeAt INTEGER AS (coalesce(lastMessage ->> 'sentAt', lastMessageAt)) STORED,
     position TEXT AS (printf('%d%014d%s', settings ->> 'isPinned', activeAt, id)) STORED,
     owesReceipt INTEGER AS (receivedUpTo > reportedDelivered OR readUpTo > reportedRead) STORED
   );
   CREATE INDEX chats_in_order ON chats (isArchived, position) WHERE conversation IS NOT NULL;
   CREATE INDEX chats_unread ON chats (isArchived) WHERE conversation IS NOT NULL AND unreadCount > 0;
   CREATE INDEX chats_owing ON chats (id) WHERE owesReceipt;

   CREATE TABLE messages (
     conversationId TEXT NOT NULL,
     id TEXT NOT NULL,
     position TEXT NOT NULL,
     senderId TEXT NOT NULL,
     sentAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     isNews INTEGER NOT NULL,
     isVisual INTEGER NOT NULL,
     replyToId TEXT,
     searchText TEXT,
     content TEXT NOT NULL,
     PRIMARY KEY (conversationId, id)
   );
   CREATE INDEX messages_in_order ON messages (conversationId, position);
   CREATE INDEX messages_visual ON messages (conversationId, position) WHERE isVisual;
   CREATE INDEX messages_replying ON messages (conversationId, replyToId) WHERE replyToId IS NOT NULL;
   CREATE INDEX messages_text ON messages (sentAt, searchText) WHERE searchText IS NOT NULL;

   CREATE TABLE annotations (
     conversationId TEXT NOT NULL,
     targetId TEXT NOT NULL,
     kind TEXT NOT NULL,
     userId TEXT NOT NULL,
     updatedAt INTEGER NOT NULL,
     annotation TEXT NOT NULL,
     PRIMARY KEY (conversationId, targetId, kind, userId)
   ) WITHOUT ROWID;

   CREATE TABLE outbox (
     turn INTEGER PRIMARY KEY,
     conversationId TEXT NOT NULL,
     id TEXT NOT NULL UNIQUE,
     outgoing TEXT NOT NULL
   );

   CREATE TABLE cursors (feed TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL) WITHOUT ROWID;`,
];
