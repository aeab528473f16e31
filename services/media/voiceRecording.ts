import { invariant } from 'es-toolkit/util/invariant';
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

interface Meter {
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
  let metering: ReturnType<typeof setInterval> | undefined;
  let fileUri: string | null = null;

  function measure(onFull: () => void) {
    const status = recorder.getStatus();
    if (!status.isRecording) return;
    const seconds = Math.min(status.durationMillis / SECOND, MAX_VOICE_SEC);
    meter.set({ seconds, levels: [...meter.get().levels, loudnessOf(status.metering)] });
    if (seconds === MAX_VOICE_SEC) onFull();
  }

  async function start(onFull: () => void) {
    voicePlayback.stop();
    meter.set(AT_REST);
    try {
      await setMode(true);
      // Given its options again, iOS records into a new file.
      await recorder.prepareToRecordAsync(VOICE_QUALITY);
      recorder.record();
    } catch {
      await setMode(false);
      throw new Refusal('failed-precondition', "The microphone isn't available right now.");
    }
    fileUri = recorder.uri;
    metering = setInterval(() => measure(onFull), METER_INTERVAL);
  }

  async function stop() {
    if (metering === undefined) return;
    clearInterval(metering);
    metering = undefined;
    try {
      await recorder.stop();
      fileUri = recorder.uri;
    } finally {
      await setMode(false);
    }
  }

  function takeOut() {
    const recorded = { ...meter.get(), uri: fileUri };
    meter.set(AT_REST);
    fileUri = null;
    return recorded;
  }

  async function cancel() {
    // A recorder that was released with its screen has stopped, and answers nothing more.
    await stop().catch(() => undefined);
    const { uri } = takeOut();
    if (uri) await files.discard(uri);
  }

  async function finish(): Promise<Local<Voice> | null> {
    if (meter.get().seconds < SHORTEST_SEC) return cancel().then(() => null);
    await stop();
    const { uri, seconds, levels } = takeOut();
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
    start: (onFull: () => void) => inTurn(() => start(onFull)),
    /** Lets the microphone go, and keeps the note for `finish` or `cancel`. */
    stop: () => inTurn(stop),
    /** Gives null for a note too short to hold a word. */
    finish: () => inTurn(finish),
    cancel: () => inTurn(cancel),
  };
}
