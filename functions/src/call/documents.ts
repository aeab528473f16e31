import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { convertTimes, LIVE_CALL_STATES, type CallRecord } from '@/domain/call/record';
import { signalsPath, type Signal } from '@/domain/call/signals';
import { typedCollection } from '../core/collection';

export const callLogs = (db: Firestore) => typedCollection<CallRecord<Timestamp>>(db, 'callLogs');

export const signalsOf = (db: Firestore, callId: string) =>
  typedCollection<Signal<Timestamp>>(db, signalsPath(callId));

export const liveCalls = (db: Firestore) => callLogs(db).where('state', 'in', LIVE_CALL_STATES);

export const liveCallsOf = (db: Firestore, uids: string[]) =>
  liveCalls(db).where('memberIds', 'array-contains-any', uids);

export const toCall = (stored: CallRecord<Timestamp>) =>
  convertTimes(stored, (time) => time.toMillis());
