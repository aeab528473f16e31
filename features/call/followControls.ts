import { createSelector } from '@reduxjs/toolkit';
import type { Presence } from '@/domain/call/signals';
import { Refusal } from '@/domain/refusal';
import type { CallConnection } from '@/services/call/callTransport';
import { selectIsForeground } from '../device/slice';
import type { SessionCore } from '../session/core';
import type { AppState } from '../store';
import { watchState } from '../watchState';
import { callChanged, controlsChanged, selectCall } from './slice';

const selectIsMuted = (state: AppState) => selectCall(state)?.controls.isMuted ?? true;
const selectIsSpeakerOn = (state: AppState) => selectCall(state)?.controls.isSpeakerOn ?? false;

/** Phones take the camera from an app in the background, which would leave the peer a frozen frame. */
function selectCamera(state: AppState) {
  const controls = selectCall(state)?.controls;
  return controls?.isCameraOn && selectIsForeground(state) ? controls.facing : null;
}

const selectPresence = createSelector(
  [selectIsMuted, (state: AppState) => selectCamera(state) !== null],
  (isMuted, isCameraOn) => ({ isMuted, isCameraOn }),
);

interface Listeners {
  onPresence(presence: Presence): void;
  onError(error: unknown): void;
}

/** Keeps microphone, camera and speaker as the member has set them. */
export function followControls(
  scope: SessionCore,
  connection: CallConnection,
  { onPresence, onError }: Listeners,
): void {
  const { store, signal } = scope;

  watchState(scope, selectPresence, onPresence);
  watchState(scope, selectIsSpeakerOn, (isOn) => connection.setSpeakerOn(isOn));

  watchState(scope, selectIsMuted, (isMuted) => {
    connection
      .setMicrophoneOn(!isMuted)
      .catch(() => onError(new Refusal('unavailable', "The microphone isn't available.")));
  });

  watchState(scope, selectCamera, (facing) => {
    connection.setCamera(facing).catch(() => {
      if (signal.aborted) return;
      store.dispatch(controlsChanged({ isCameraOn: false, facing: 'front' }));
      store.dispatch(callChanged({ problem: "The camera isn't available." }));
    });
  });
}
