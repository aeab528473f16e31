import { useRef, useState, type PropsWithChildren } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import {
  OverlayCommandsContext,
  OverlayContentContext,
  type Question,
  type ToastKind,
} from '@/hooks/useOverlays';
import { Toast } from './Toast';

interface Asking {
  id: number;
  question: Question;
  answer?: { to: Question; confirmed: boolean };
  resolve: (confirmed: boolean) => void;
}

/** Holds the dialog and the toast on show. A newer one of either takes the older one's place. */
export function UiProvider({ children }: PropsWithChildren) {
  const lastId = useRef(0);
  const unanswered = useRef<Asking['resolve']>(null);
  const [hosts, setHosts] = useState<string[]>([]);
  const [asking, setAsking] = useState<Asking>();
  const [notice, setNotice] = useState<{ id: number; message: string; kind: ToastKind }>();

  const [commands] = useState(() => ({
    confirm: (question: Question) =>
      new Promise<boolean>((resolve) => {
        unanswered.current?.(false);
        unanswered.current = resolve;
        const id = ++lastId.current;
        // An open dialog keeps its window: iOS cannot swap one for another in a single step.
        setAsking((open) => ({ id, ...open, question, resolve }));
      }),
    toast: (message: string, kind: ToastKind = 'info') =>
      setNotice({ id: ++lastId.current, message, kind }),
    addHost: (id: string) => {
      setHosts((ids) => [...ids, id]);
      return () => setHosts((ids) => ids.filter((other) => other !== id));
    },
  }));

  const dialog = asking && (
    <ConfirmDialog
      key={asking.id}
      question={asking.question}
      isAnswered={asking.answer !== undefined}
      onAnswer={(confirmed) =>
        setAsking((open) => open && { answer: { to: asking.question, confirmed }, ...open })
      }
      onGone={() => {
        setAsking(undefined);
        asking.resolve(asking.answer?.to === asking.question && asking.answer.confirmed);
      }}
    />
  );
  const toast = notice && (
    <Toast
      key={notice.id}
      message={notice.message}
      kind={notice.kind}
      onDone={() => setNotice(undefined)}
    />
  );
  const frontHost = hosts.at(-1);

  return (
    <OverlayCommandsContext value={commands}>
      <OverlayContentContext value={{ frontHost, dialog, toast }}>{children}</OverlayContentContext>
      {!frontHost && toast}
      {!frontHost && dialog}
    </OverlayCommandsContext>
  );
}
