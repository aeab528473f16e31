import { View } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { cn, Text } from '@/components/ui';
import type { StatusRef } from '@/domain/chat/content';
import type { Stored, Visual } from '@/domain/media/types';
import { selectLiveEntries } from '@/features/status/slice';
import { usePicture } from '@/hooks/media/usePicture';
import { useStatusContent } from '@/hooks/status/useStatusContent';
import { useLiveState } from '@/hooks/useLiveState';

const kindNames = { text: 'Text', photo: 'Photo', video: 'Video' };

function Thumbnail({ media }: { media: Stored<Visual> }) {
  const { uri } = usePicture(media);
  return (
    <View className="h-11 w-11 overflow-hidden rounded-tail">
      <Picture media={media} uri={uri} />
    </View>
  );
}

/** The status that a reply answers. A reply holds no copy, so an ended status leaves only its kind. */
export function StatusQuote({
  status: { id, kind },
  isOwnReply,
}: {
  status: StatusRef;
  isOwnReply: boolean;
}) {
  const isLive = useLiveState((state) => selectLiveEntries(state).some((entry) => entry.id === id));
  const { content } = useStatusContent(isLive ? id : undefined);

  return (
    <View
      className={cn(
        'm-1 flex-row items-center gap-2.5 rounded-card px-2.5 py-2',
        isOwnReply ? 'bg-scrim/20' : 'bg-card',
      )}
    >
      <View className="shrink grow">
        <Text
          variant="caption"
          tone={isOwnReply ? 'onPrimary' : 'accent'}
          className="font-semibold"
        >
          {isOwnReply ? 'Their status' : 'Your status'}
        </Text>
        <Text variant="caption" tone={isOwnReply ? 'onPrimary' : 'muted'} numberOfLines={2}>
          {content?.text || kindNames[kind]}
        </Text>
      </View>
      {content && content.kind !== 'text' && <Thumbnail media={content} />}
    </View>
  );
}
