import { invariant } from 'es-toolkit';
import {
  RecordingPresets,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { FORMATS } from '@/domain/media/formats';
import { MAX_VOICE_SEC, wholeSeconds } from '@/domain/media/limits';
import type { Local, Voice } from '@/domain/media/types';
import { encodeWaveform, loudnessOf } from '@/domain/media/waveform';
import { Refusal } from '@/domain/refusal';
import { SECOND } from '@/domain/time';
import { createObservable } from '@/utils/observable';
import { oneAtATime } from '@/utils/oneAtATime';
import type { DeviceFiles } from './deviceFiles';
import { voicePlayback } from './voicePlayback';

export const VOICE_QUALITY: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  web: { mimeType: FORMATS.voice.contentType },
};

const METER_INTERVAL = 100;
const SHORTEST_SEC = 0.5;

export interface Meter {
  seconds: number;
  levels: number[];
}

const AT_REST: Meter = { seconds: 0, levels: [] };

const setMode = (allowsRecording: boolean) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });

/** Takes one note after another with a recorder. Each step waits for the one before it. */
export function createVoiceRecording(recorder: AudioRecorder, files: DeviceFiles) {
  const meter = createObservable(AT_REST);
  const inTurn = oneAtATime();
  let take: { uri: string | null; timer: ReturnType<typeof setInterval> } | undefined;

  function pause() {
    clearInterval(take?.timer);
    if (take && recorder.isRecording) recorder.pause();
  }

  function measure(onFull: () => void) {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    if (!isRecording) return;
    const seconds = Math.min(durationMillis / SECOND, MAX_VOICE_SEC);
    meter.set({ seconds, levels: [...meter.get().levels, loudnessOf(metering)] });
    if (seconds === MAX_VOICE_SEC) {
      pause();
      onFull();
    }
  }

  async function start(onFull: () => void) {
    voicePlayback.stop();
    try {
      await setMode(true);
      // Given its options again, iOS records into a new file.
      await recorder.prepareToRecordAsync(VOICE_QUALITY);
      recorder.record();
    } catch {
      await setMode(false);
      throw new Refusal('failed-precondition', "The microphone isn't available right now.");
    }
    take = { uri: recorder.uri, timer: setInterval(() => measure(onFull), METER_INTERVAL) };
  }

  async function end(stop: () => Promise<string | null>) {
    const heard = meter.get();
    clearInterval(take?.timer);
    take = undefined;
    meter.set(AT_REST);
    return { ...heard, uri: await stop().finally(() => setMode(false)) };
  }

  async function stopRecorder() {
    await recorder.stop();
    return recorder.uri;
  }

  async function cancel() {
    if (!take) return;
    const startedAt = take.uri;
    // A recorder that was released with its screen has stopped, and answers nothing more.
    const { uri } = await end(() => stopRecorder().catch(() => startedAt));
    if (uri) await files.discard(uri);
  }

  async function finish(): Promise<Local<Voice> | null> {
    if (meter.get().seconds < SHORTEST_SEC) return cancel().then(() => null);
    const { uri, seconds, levels } = await end(stopRecorder);
    invariant(uri, 'The recorder gave no file.');
    return {
      kind: 'voice',
      uri,
      durationSec: wholeSeconds(seconds),
      waveform: encodeWaveform(levels),
    };
  }

  return {
    meter,
    /** At the limit of length it pauses, and calls `onFull`. */
    start: (onFull: () => void) => inTurn(() => start(onFull)),
    pause: () => inTurn(async () => pause()),
    /** Gives null for a note too short to hold a word. */
    finish: () => inTurn(finish),
    cancel: () => inTurn(cancel),
  };
}
