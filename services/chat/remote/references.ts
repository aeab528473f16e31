import { doc, type DocumentData, type Timestamp } from 'firebase/firestore';
import type {
  ConversationDocument,
  MessageDocument,
  ReceiptDocument,
  SettingsDocument,
} from '@/domain/chat/documents';
import type { MessageKey } from '@/domain/chat/message';
import { idSchema } from '@/domain/ids';
import { typedCollection } from '../../collection';
import type { Remote } from '../../remote';

/** Ids can come from links, so each is checked before it goes into a path. */
const checked = (id: string) => idSchema.validateSync(id);

export function collectionIn<Data extends DocumentData>(
  { firestore }: Remote,
  conversationId: string,
  name: string,
) {
  return typedCollection<Data>(firestore, `conversations/${checked(conversationId)}/${name}`);
}

export function conversationRef({ firestore }: Remote, id: string) {
  return doc(
    typedCollection<ConversationDocument<Timestamp>>(firestore, 'conversations'),
    checked(id),
  );
}

export function messagesIn(remote: Remote, conversationId: string) {
  return collectionIn<MessageDocument<Timestamp>>(remote, conversationId, 'messages');
}

export function messageRef(remote: Remote, { conversationId, id }: MessageKey) {
  return doc(messagesIn(remote, conversationId), checked(id));
}

export function ownReceiptRef(remote: Remote, conversationId: string) {
  return doc(
    collectionIn<ReceiptDocument<Timestamp>>(remote, conversationId, 'receipts'),
    remote.uid,
  );
}

export function ownSettingsRef(remote: Remote, conversationId: string) {
  return doc(
    collectionIn<SettingsDocument<Timestamp>>(remote, conversationId, 'chatSettings'),
    remote.uid,
  );
}
