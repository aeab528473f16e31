import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { selectIsForeground } from '@/features/device/slice';
import { useLiveState } from '../useLiveState';

/** Whatever holds the viewer still. Each cause lets go by itself, and it plays when none is left. */
export function usePauses() {
  const isFocused = useIsFocused();
  const isInView = useLiveState(selectIsForeground) && isFocused;
  const [isHeld, setIsHeld] = useState(false);
  const [isStopped, setIsStopped] = useState(false);
  const [isInFooter, setIsInFooter] = useState(false);

  return {
    isInView,
    isStopped,
    isPaused: !isInView || isHeld || isStopped || isInFooter,
    setIsHeld,
    setIsStopped,
    setIsInFooter,
  };
}
