import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Draft, Letter } from '@/domain/futurelock/letter';
import { createObservable } from '@/utils/observable';
import { oneAtATime } from '@/utils/oneAtATime';
import type { SessionCore } from '../session/core';
import type { Attachments } from './attachments';
import type { DraftVault } from './draftVault';

/** The one FutureLock that is being written on this device. */
export function createDrafts(
  { uid, randomId }: SessionCore,
  vault: DraftVault,
  attachments: Attachments,
) {
  const inTurn = oneAtATime();
  const lastSealedId = createObservable<string | null>(null);
  const newId = () => `${uid}_${randomId()}`;
  const blank = (): Draft => ({
    id: newId(),
    revision: randomId(),
    recipientId: uid,
    text: '',
    attachment: null,
    day: '',
  });
  let current: Draft | null = null;

  function withDraft<Result>(work: (draft: Draft) => Promise<Result>) {
    return inTurn(async () => work((current ??= (await vault.read()) ?? blank())));
  }

  async function change(draft: Draft, changes: Partial<Draft>): Promise<void> {
    if (isEqual(draft, { ...draft, ...changes })) return;
    const next = { ...draft, ...changes, revision: randomId() };
    await vault.write(next);
    current = next;
    if (draft.attachment?.mediaKey !== next.attachment?.mediaKey)
      await attachments.forget(draft.attachment);
  }

  async function erase({ attachment }: Draft): Promise<void> {
    await vault.erase();
    current = null;
    await attachments.forget(attachment);
  }

  return {
    read: () => withDraft(async (draft) => draft),
    edit: (changes: Partial<Letter>) => withDraft((draft) => change(draft, changes)),
    discard: () => withDraft(erase),

    /** Makes it a FutureLock of its own, apart from the one that was sealed under its id. */
    fork: (changes: Partial<Letter>) =>
      withDraft((draft) => change(draft, { ...changes, id: newId() })),

    /** Erases the draft if it is among these, exactly as it stands. */
    finishIfAmong: (sealed: Pick<Draft, 'id' | 'revision'>[]) =>
      withDraft(async (draft) => {
        if (!sealed.some(({ id, revision }) => id === draft.id && revision === draft.revision))
          return;
        await erase(draft);
        lastSealedId.set(draft.id);
      }),

    /** Tells when the draft is known to be sealed, by the server's answer or by the list. */
    onSealed: lastSealedId.subscribe,
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
