import { BEGINNING, END, positionOf } from '@/domain/chat/ids';
import { EMPTY_STRETCH, extend, keepLast, revise, type Stretch } from '@/domain/chat/stretch';
import type { Arrival } from '@/services/chat/arrival';
import {
  readAffected,
  readOlder,
  readOnwards,
  type Source,
  type StoredMessage,
} from '@/services/chat/local/messages';
import type { Sql } from '@/services/database';
import { createObservable } from '@/utils/observable';
import type { History } from '../incoming/history';

export const FIRST_PAGE_SIZE = 20;
const PAGE_SIZE = 50;

/** A chat left open for days lets go of its oldest rows, down to the second number. */
const MOST_ROWS = 2000;
const ROWS_KEPT = 200;

/** The stored messages that a timeline holds. Its caller runs one `show…` at a time. */
export function createTimelineRows(database: Sql, history: History, source: Source) {
  const { get, set, subscribe } = createObservable<Stretch<StoredMessage>>(EMPTY_STRETCH);

  async function showOlder() {
    for (let gained = 0; gained < FIRST_PAGE_SIZE && get().from !== BEGINNING;) {
      if (get().from <= (await history.floorOf(source)))
        await history.fetchOlder({ ...source, size: PAGE_SIZE });
      const limit = await history.floorOf(source);
      const page = await readOlder(database, source, get().from, limit, PAGE_SIZE);
      set(extend(get(), 'from', { page, size: PAGE_SIZE, limit }));
      gained += page.length;
    }
  }

  async function showNewer() {
    if (get().to === END) return;
    const page = await readOnwards(database, source, get().to, PAGE_SIZE);
    set(extend(get(), 'to', { page, size: PAGE_SIZE, limit: END }));
  }

  async function showAround(position: string) {
    const size = FIRST_PAGE_SIZE;
    const limit = await history.floorOf(source);
    const [older, newer] = await Promise.all([
      readOlder(database, source, position, limit, size),
      position === END ? [] : readOnwards(database, source, position, size),
    ]);
    const before = extend({ rows: [], from: position, to: position }, 'from', {
      page: older,
      size,
      limit,
    });
    set(extend(before, 'to', { page: newer, size, limit: END }));
  }

  async function showMessage(id: string): Promise<boolean> {
    const isShown = () => get().rows.some((row) => row.id === id);
    if (isShown()) return true;
    const position = await history.reach({ conversationId: source.conversationId, id });
    if (position) await showAround(position);
    return isShown();
  }

  async function reread(ids: string[]) {
    const fresh = await readAffected(database, source, ids);
    set(revise(get(), [...ids, ...fresh.map(({ id }) => id)], fresh));
  }

  /** A reply to something further back waits to be stored, or its quote would come in late. */
  function append({ conversationId, id, senderId, sentAt, content }: Arrival<'message'>) {
    const { rows } = get();
    const position = positionOf({ sentAt, id });
    const original =
      (content.replyTo && rows.find((row) => row.id === content.replyTo?.id)) ?? null;
    if (position <= (rows.at(-1)?.position ?? BEGINNING) || (content.replyTo && !original)) return;
    set(
      revise(
        get(),
        [],
        [{ conversationId, id, senderId, sentAt, content, position, original, annotations: [] }],
      ),
    );
  }

  function trim() {
    if (get().rows.length > MOST_ROWS) set(keepLast(get(), ROWS_KEPT));
  }

  return {
    get,
    subscribe,
    showLatest: () => showAround(END),
    /** Fetches history if the device holds less than a screenful. */
    async showEnough() {
      if (get().rows.length < FIRST_PAGE_SIZE) await showOlder();
    },
    showOlder,
    showNewer,
    showMessage,
    reread,
    append,
    trim,
  };
}
