import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { IconButton, ProgressRing, ScreenHeader, Text } from '@/components/ui';
import { useShareMedia } from '@/hooks/media/useShareMedia';
import type { ViewerItem } from '@/types/routes/media';

export function ViewerHeader({ item: { media, title, subtitle } }: { item: ViewerItem }) {
  const { share, progress, cancel } = useShareMedia();
  return (
    <ScreenHeader
      close
      title={title ?? (media.kind === 'photo' ? 'Photo' : 'Video')}
      className="border-b-0"
      actions={
        progress === null ? (
          <IconButton icon={Share} label="Save or share" tone="ink" onPress={() => share(media)} />
        ) : (
          <ProgressRing value={progress} label="Downloading" tone="ink" size={44}>
            <IconButton icon={X} label="Cancel download" tone="ink" size={32} onPress={cancel} />
          </ProgressRing>
        )
      }
    >
      {subtitle ? (
        <Text variant="caption" tone="onMediaMuted">
          {subtitle}
        </Text>
      ) : null}
    </ScreenHeader>
  );
}
