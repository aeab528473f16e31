import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ColorName } from '@/constants/theme';
import type { Voice } from '@/domain/media/types';
import { decodeWaveform } from '@/domain/media/waveform';
import { formatDuration } from '@/utils/durations';
import { BARS, Waveform } from './Waveform';

const STEP_SEC = 5;

interface Props {
  note: Voice;
  positionSec: number;
  tone: ColorName;
  onSeek: (seconds: number) => void;
}

export function SeekBar({ note: { waveform, durationSec }, positionSec, tone, onSeek }: Props) {
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number>();
  const within = (seconds: number) => clamp(seconds, 0, durationSec);
  const secondsAt = (x: number) => within((x / width) * durationSec);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-8, 8])
    .onUpdate(({ x }) => setDraggedSec(secondsAt(x)))
    .onEnd(({ x }) => onSeek(secondsAt(x)))
    .onFinalize(() => setDraggedSec(undefined));
  // A longer touch is left to the bubble.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(300)
    .onStart(({ x }) => onSeek(secondsAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label="Voice note"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(within(positionSec))}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSeek(within(positionSec + (actionName === 'increment' ? STEP_SEC : -STEP_SEC)))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-11 flex-1 justify-center"
      >
        <Waveform
          levels={decodeWaveform(waveform, BARS)}
          tone={tone}
          played={(draggedSec ?? positionSec) / durationSec}
        />
      </View>
    </GestureDetector>
  );
}
