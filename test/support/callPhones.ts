import { strictEqual } from 'node:assert';
import { selectCall } from '@/features/call/slice';
import { openPhone } from './client';
import { eventually } from './eventually';

/** Carries no media. It links up by an offer and an answer, and keeps what it is told. */
function recordingTransport(lacks?: 'microphone' | 'camera') {
  const ends = [];

  function connect(options) {
    const end = { ...options, received: [], isMicrophoneOn: false, camera: null, isClosed: false };
    ends.push(end);
    if (options.isCaller) options.send('offer');
    return {
      receive(signal) {
        end.received.push(signal);
        if (signal === 'offer') options.send('answer');
        if (signal === 'answer') options.send('linked');
        if (signal === 'answer' || signal === 'linked') options.onLink(true);
      },
      async setMicrophoneOn(isOn) {
        if (lacks === 'microphone') throw new Error('No microphone');
        end.isMicrophoneOn = isOn;
      },
      async setCamera(facing) {
        if (facing && lacks === 'camera') throw new Error('No camera');
        end.camera = facing;
      },
      setSpeakerOn: (isOn) => (end.isSpeakerOn = isOn),
      close: () => (end.isClosed = true),
    };
  }

  return { ends, connect, Video: () => null };
}

export async function openCallPhone(member, { lacks } = {}) {
  const callTransport = recordingTransport(lacks);
  const phone = await openPhone(member, { adapters: { callTransport } });
  const shown = () => selectCall(phone.store.getState());
  return {
    ...phone,
    ends: callTransport.ends,
    shown,
    /** With no phase, waits until the phone shows no call. */
    reaches: (phase?: string) => eventually(async () => strictEqual(shown()?.phase, phase)),
  };
}

export async function talk(caller, callee, kind = 'video') {
  caller.calls.place(callee.uid, kind);
  await callee.reaches('incoming');
  callee.calls.accept();
  await caller.reaches('connected');
  await callee.reaches('connected');
}
