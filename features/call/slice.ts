import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isOver, type CallPhase } from '@/domain/call/phase';
import type { CallKind } from '@/domain/call/record';
import type { Presence } from '@/domain/call/signals';
import type { Facing } from '@/services/call/callTransport';

export interface Controls extends Presence {
  isSpeakerOn: boolean;
  facing: Facing;
}

/** The call on this device, from its first ring until its ending has been shown. */
export interface CurrentCall {
  /** Tells it from the next one. */
  key: string;
  peerId: string;
  kind: CallKind;
  phase: CallPhase;
  answeredAt: number | null;
  controls: Controls;
  peer: Presence | null;
  /** A sentence for the member. */
  problem: string | null;
  isMinimised: boolean;
}

export type Opening = Pick<CurrentCall, 'key' | 'peerId' | 'kind' | 'phase'>;

const initialState: { current: CurrentCall | null } = { current: null };

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callOpened(state, { payload }: PayloadAction<Opening>) {
      const isVideo = payload.kind === 'video';
      state.current = {
        ...payload,
        answeredAt: null,
        controls: { isMuted: false, isCameraOn: isVideo, isSpeakerOn: isVideo, facing: 'front' },
        peer: null,
        problem: null,
        isMinimised: false,
      };
    },
    callChanged({ current }, { payload }: PayloadAction<Partial<CurrentCall>>) {
      if (current) Object.assign(current, payload);
    },
    controlsChanged({ current }, { payload }: PayloadAction<Partial<Controls>>) {
      if (!current) return;
      Object.assign(current.controls, payload);
      current.problem = null;
    },
    callClosed: () => initialState,
  },
  selectors: {
    selectCall: ({ current }) => current,
    selectIsInCall: ({ current }) => current !== null && !isOver(current.phase),
  },
});

export const { callOpened, callChanged, controlsChanged, callClosed } = callSlice.actions;
export const { selectCall, selectIsInCall } = callSlice.selectors;
