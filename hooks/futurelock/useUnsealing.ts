import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSession } from '../useSession';

const UNSEALING = { duration: 1700, easing: Easing.linear };

/** Runs from 0 to 1 once the seal breaks. With reduced motion, Reanimated skips to the end. */
export function useUnsealing(isBroken: boolean, onDone?: () => void) {
  const { reportError } = useSession();
  const progress = useSharedValue(0);
  const reportDone = useEffectEvent(() => onDone?.());

  useEffect(() => {
    if (!isBroken) return;
    const report = () => reportDone();
    impactAsync(ImpactFeedbackStyle.Rigid).catch(reportError);
    progress.set(
      withTiming(1, UNSEALING, (finished) => {
        if (finished) scheduleOnRN(report);
      }),
    );
  }, [isBroken, progress, reportError]);

  return progress;
}
