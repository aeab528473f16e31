import MessageCircle from 'lucide-react-native/icons/message-circle';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';

/** Stands in for a screen whose chat is still being read, or is not on this device. */
export function MissingChat({ isLoading }: { isLoading: boolean }) {
  return (
    <Screen>
      <ScreenHeader />
      {!isLoading && (
        <EmptyState
          icon={MessageCircle}
          title="This chat isn't on this phone"
          message="If it's one of yours, it opens as soon as it has arrived."
        />
      )}
    </Screen>
  );
}
