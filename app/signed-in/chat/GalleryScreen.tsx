import { GalleryGrid } from '@/components/chat/GalleryGrid';
import { Screen, ScreenHeader } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/routes';

export function GalleryScreen({ route }: ScreenProps<'Gallery'>) {
  const { chat } = useSession();
  return (
    <Screen>
      <ScreenHeader title="Photos and videos" />
      <GalleryGrid gallery={chat.gallery(route.params.conversationId)} />
    </Screen>
  );
}
