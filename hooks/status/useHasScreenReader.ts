import { useEffect, useState } from 'react';
import { useAdapters } from '../useClient';

export function useHasScreenReader(): boolean {
  const { watchScreenReader } = useAdapters();
  const [isOn, setIsOn] = useState(false);
  useEffect(() => watchScreenReader(setIsOn), [watchScreenReader]);
  return isOn;
}
