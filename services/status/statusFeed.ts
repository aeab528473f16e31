import {
  collectionGroup,
  doc,
  getDoc,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Timestamp,
} from 'firebase/firestore';
import { Refusal, unreachable } from '@/domain/refusal';
import type {
  StatusContent,
  StatusDocument,
  StatusEntry,
  StatusView,
} from '@/domain/status/status';
import { isRefusedByRules, typedCollection } from '../collection';
import { listenToQuery, listenToServer } from '../listen';
import type { Remote } from '../remote';

export function openStatusFeed({ firestore, uid, signal }: Remote) {
  const statuses = typedCollection<StatusDocument<Timestamp>>(firestore, 'statuses');

  return {
    watchOwn(next: (entries: StatusEntry[]) => void) {
      const own = query(statuses, where('ownerId', '==', uid), orderBy('expiresAt'));
      listenToServer(own, signal, ({ docs }) =>
        next(docs.map((each) => ({ id: each.id, createdAt: each.data().createdAt.toMillis() }))),
      );
    },

    /** The people area listens to the same query, and the SDK serves both from one. */
    watchConnections(next: (entriesByOwner: Record<string, StatusEntry[]>) => void) {
      const mirrors = typedCollection<{ statuses?: StatusEntry[] }>(
        firestore,
        `profiles/${uid}/friends`,
      );
      listenToServer(mirrors, signal, ({ docs }) =>
        next(Object.fromEntries(docs.map((mirror) => [mirror.id, mirror.data().statuses ?? []]))),
      );
    },

    watchViewed(next: (statusIds: string[]) => void) {
      const own = query(collectionGroup(firestore, 'views'), where('viewerId', '==', uid));
      listenToQuery(own, ({ docs }) => next(docs.map((view) => view.get('statusId'))), { signal });
    },

    /** Newest first. */
    watchViews(statusId: string, next: (views: StatusView[]) => void) {
      const views = typedCollection<{ viewedAt: Timestamp }>(
        firestore,
        `statuses/${statusId}/views`,
      );
      return listenToServer(query(views, orderBy('viewedAt', 'desc')), signal, ({ docs }) =>
        next(
          docs.map((view) => ({ viewerId: view.id, viewedAt: view.data().viewedAt.toMillis() })),
        ),
      );
    },

    async fetch(statusId: string): Promise<StatusContent> {
      const stored = await getDoc(doc(statuses, statusId)).catch((error: unknown) => {
        if (!isRefusedByRules(error)) throw unreachable();
      });
      const status = stored?.data();
      if (!status) throw new Refusal('not-found', 'This status is no longer available.');
      return status;
    },

    /** The rules refuse a second view and a late one, and neither is worth a word. */
    async recordView(statusId: string): Promise<void> {
      const view = { statusId, viewerId: uid, viewedAt: serverTimestamp() };
      await setDoc(doc(firestore, `statuses/${statusId}/views/${uid}`), view).catch(
        (error: unknown) => {
          if (!isRefusedByRules(error)) throw error;
        },
      );
    },
  };
}
