import {
  documentId,
  endBefore,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { BEGINNING, partsOf, positionOf, type Position } from '@/domain/chat/ids';
import type { MessageKey } from '@/domain/chat/message';
import { unreachable } from '@/domain/refusal';
import type { Remote } from '../../remote';
import type { Arrival, Scope } from '../arrival';
import { conversationRef, messageRef, messagesIn, ownSettingsRef } from './references';
import { fromConversation, fromMessage, fromSettings, millisOf } from './toArrival';
import { unlessRefused } from './unlessRefused';

/** Gives nothing if the document is missing or not this member's: the rules answer both alike. */
async function fetchOne<Data, Result extends Arrival>(
  remote: Remote,
  ref: DocumentReference<Data>,
  toArrival: (snapshot: QueryDocumentSnapshot<Data>) => Result,
): Promise<Result[]> {
  const snapshot = await unlessRefused(remote, getDocFromServer(ref));
  return snapshot?.exists() ? [toArrival(snapshot)] : [];
}

export function fetchConversation(remote: Remote, conversationId: string) {
  return fetchOne(remote, conversationRef(remote, conversationId), fromConversation);
}

export function fetchSettings(remote: Remote, conversationId: string) {
  return fetchOne(remote, ownSettingsRef(remote, conversationId), fromSettings);
}

export function fetchMessage(remote: Remote, key: MessageKey) {
  return fetchOne(remote, messageRef(remote, key), (snapshot) => fromMessage(snapshot, false));
}

/** The device does not keep these: in a big group they are most of a message's size. */
export async function fetchRecipients(remote: Remote, key: MessageKey): Promise<string[]> {
  const snapshot = await unlessRefused(remote, getDocFromServer(messageRef(remote, key)));
  return snapshot?.data()?.to ?? [];
}

export interface HistoryRequest {
  conversationId: string;
  scope: Scope;
  size: number;
  /** Goes back no further than this time. */
  after?: number;
}

/**
 * A page of what lies below the floor, and then the new floor. An annotation is younger than its
 * target, so going back in time it always comes first.
 */
export async function fetchHistory(
  remote: Remote,
  floor: Position,
  { conversationId, scope, size, after }: HistoryRequest,
): Promise<Arrival[]> {
  const { sentAt, id } = partsOf(floor);
  const page = query(
    messagesIn(remote, conversationId),
    where('to', 'array-contains', remote.uid),
    ...(scope === 'gallery' ? [where('kind', 'in', ['photo', 'video', 'hide'])] : []),
    orderBy('sentAt', 'desc'),
    orderBy(documentId(), 'desc'),
    startAfter(Timestamp.fromMillis(sentAt), ...(id ? [id] : [])),
    endBefore(Timestamp.fromMillis(after ?? 0)),
    limit(size),
  );
  const snapshot = await unlessRefused(remote, getDocsFromServer(page));
  if (!snapshot) throw unreachable();

  const { docs } = snapshot;
  const last = docs[size - 1];
  const end = after ? positionOf({ sentAt: after + 1, id: '' }) : BEGINNING;
  const position = last ? positionOf({ sentAt: millisOf(last.data().sentAt), id: last.id }) : end;
  return [
    ...docs.map((each) => fromMessage(each, scope === 'all')),
    { type: 'floor', conversationId, scope, position },
  ];
}
