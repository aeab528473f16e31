import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { Button, Spinner, Text } from '@/components/ui';
import { Centred } from './Centred';

/** Lies over a photo or video that is still loading, or could not. */
export function LoadState({ error, onRetry }: { error?: string | null; onRetry?: () => void }) {
  return (
    <Centred>
      {error ? (
        <View className="m-4 max-w-xs items-center gap-3 rounded-card bg-scrim/80 p-4">
          <Text role="alert" variant="note" tone="onMedia" className="text-center">
            {error}
          </Text>
          {onRetry && <Button label="Try again" icon={RotateCw} size="small" onPress={onRetry} />}
        </View>
      ) : (
        <View className="rounded-full bg-scrim/60 p-3">
          <Spinner tone="onMedia" />
        </View>
      )}
    </Centred>
  );
}
