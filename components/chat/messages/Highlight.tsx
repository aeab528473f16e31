import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SECOND } from '@/domain/time';

/** Marks for a moment the message that a jump has reached. A new `cause` marks it again. */
export function Highlight({ cause }: { cause: object }) {
  const [spent, setSpent] = useState<object>();

  useEffect(() => {
    const timer = setTimeout(() => setSpent(cause), 2 * SECOND);
    return () => clearTimeout(timer);
  }, [cause]);

  return spent === cause ? null : <View className="absolute inset-0 bg-glow/10" />;
}
