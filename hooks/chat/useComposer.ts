import { compact } from 'es-toolkit/array/compact';
import { useEffect, useState } from 'react';
import { textOf, type Answering } from '@/domain/chat/content';
import type { Message } from '@/domain/chat/message';
import type { Local } from '@/domain/media/types';
import { describeError } from '@/domain/refusal';
import { isBlank } from '@/domain/text';
import { createObservable } from '@/utils/observable';
import { useObservable } from '../useObservable';
import { useSession } from '../useSession';
import { useConversation, type Intent } from './useConversation';
import { useJump } from './useJump';

function answeringFor(intent: Intent | null): Answering {
  if (intent?.kind !== 'reply') return {};
  return { replyTo: { id: intent.message.id, senderId: intent.message.senderId } };
}

export function useComposer() {
  const { chat, reportError } = useSession();
  const conversation = useConversation();
  const jump = useJump();
  const intent = useObservable(conversation.intent);
  // Not React's state: a second tap on Send must find the text gone before anything is redrawn.
  const [draft] = useState(() => createObservable(chat.chat(conversation.id).get()?.draft ?? ''));
  const draftText = useObservable(draft);
  // Kept apart, so that the draft is back when the edit ends.
  const [editText, setEditText] = useState('');
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const edited = intent?.kind === 'edit' ? intent.message : undefined;

  useEffect(
    () =>
      conversation.intent.subscribe(() => {
        const next = conversation.intent.get();
        if (next?.kind === 'edit') setEditText(textOf(next.message.content));
        setError(undefined);
      }),
    [conversation],
  );

  function fail(failure: unknown) {
    reportError(failure);
    setError(describeError(failure));
  }

  function keepDraft(text: string) {
    draft.set(text);
    chat.saveDraft(conversation.id, text);
  }

  function change(text: string) {
    setError(undefined);
    if (edited) return setEditText(text);
    keepDraft(text);
    if (!isBlank(text)) chat.announceTyping(conversation.id);
  }

  function dispatch(queue: (answering: Answering) => Promise<void>, words: string) {
    conversation.intent.set(null);
    queue(answeringFor(intent)).catch((failure: unknown) => {
      keepDraft(compact([words, draft.get()]).join('\n'));
      conversation.intent.set(intent);
      fail(failure);
    });
    void jump.toEnd();
  }

  function sendText() {
    const text = draft.get();
    if (isBlank(text)) return;
    draft.set('');
    dispatch((answering) => chat.sendText(conversation.id, text, answering), text);
  }

  function sendFiles(files: Local[], caption = '') {
    dispatch(
      (answering) => chat.sendMedia(conversation.id, files, { ...answering, caption }),
      caption,
    );
  }

  function saveEdit(message: Message) {
    const finish = () => conversation.intent.set(null);
    if (editText === textOf(message.content)) return finish();
    setIsSaving(true);
    void chat
      .edit(message, editText)
      .then(finish, fail)
      .finally(() => setIsSaving(false));
  }

  return {
    text: edited ? editText : draftText,
    intent,
    isEditing: edited !== undefined,
    isSaving,
    error,
    change,
    submit: () => (edited ? saveEdit(edited) : sendText()),
    sendFiles,
  };
}
