import { sortBy } from 'es-toolkit/array/sortBy';
import {
  doc,
  query,
  serverTimestamp,
  setDoc,
  where,
  type FieldValue,
  type Firestore,
} from 'firebase/firestore';
import { signalsPath, type Presence, type Signal } from '@/domain/call/signals';
import { isRefusedByRules, typedCollection } from '../collection';
import { listenToQuery } from '../listen';
import type { Remote } from '../remote';

interface Source extends Remote {
  reportError(error: unknown): void;
}

/** The rules give each end this many documents for its transport, which it reuses in turn. */
const SLOTS = 100;

const signalsOf = (firestore: Firestore, callId: string) =>
  typedCollection<Signal<FieldValue>>(firestore, signalsPath(callId));

export function createSignalWriter({ firestore, uid, reportError }: Source, callId: string) {
  const author = { authorId: uid };
  let sent = 0;

  function write(slot: string | number, signal: Signal<FieldValue>) {
    setDoc(doc(signalsOf(firestore, callId), `${uid}_${slot}`), signal).catch((error) => {
      // The rules refuse a signal that is still on its way when the call ends.
      if (!isRefusedByRules(error)) reportError(error);
    });
  }

  return {
    transport(payload: string) {
      const number = sent++;
      write(number % SLOTS, { ...author, kind: 'transport', number, payload });
    },
    presence: (presence: Presence) =>
      write('presence', { ...author, kind: 'presence', ...presence }),
    pulse: () => write('pulse', { ...author, kind: 'pulse', at: serverTimestamp() }),
  };
}

export function watchSignals(
  { firestore, signal }: Source,
  { callId, peerId }: { callId: string; peerId: string },
  listeners: { onTransport(payload: string): void; onPresence(presence: Presence): void },
): void {
  let lastNumber = -1;
  listenToQuery(
    query(signalsOf(firestore, callId), where('authorId', '==', peerId)),
    (snapshot) => {
      const signals = snapshot.docs.map((each) => each.data());
      const presence = signals.find((each) => each.kind === 'presence');
      if (presence)
        listeners.onPresence({ isMuted: presence.isMuted, isCameraOn: presence.isCameraOn });

      const carried = signals.filter((each) => each.kind === 'transport');
      for (const { number, payload } of sortBy(carried, ['number'])) {
        if (number <= lastNumber) continue;
        lastNumber = number;
        listeners.onTransport(payload);
      }
    },
    { signal },
  );
}
