import { View } from 'react-native';
import { MediaTile } from '@/components/media/MediaTile';
import { Picture } from '@/components/media/Picture';
import { Banner, ProgressRing, Spinner } from '@/components/ui';
import type { Attachment } from '@/domain/futurelock/lock';
import { tileSize } from '@/domain/media/sizes';
import { useDecrypted } from '@/hooks/futurelock/useDecrypted';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface Props {
  attachment: Attachment;
  width: number;
  /** Heads the viewer. */
  title?: string;
}

function Tile({ attachment, width, title }: Props) {
  const navigation = useAppNavigation();
  const { state, retry } = useDecrypted(attachment);
  const { visual, mediaKey } = attachment;

  if (state.kind === 'failed') {
    return (
      <Banner
        tone="danger"
        message={state.message}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (state.kind === 'ready') {
    const { media } = state;
    return (
      <MediaTile
        media={media}
        maxWidth={width}
        onPress={() => navigation.navigate('MediaViewer', { items: [{ media, title }], index: 0 })}
      />
    );
  }
  const isDownloading = state.progress > 0 && state.progress < 1;
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-card bg-sunken"
      style={tileSize(visual, width)}
    >
      <Picture media={{ ...visual, mediaKey }} />
      <View className="size-12 items-center justify-center rounded-full bg-scrim/60">
        {isDownloading ? (
          <ProgressRing value={state.progress} label="Downloading" tone="onMedia" size={36} />
        ) : (
          <Spinner tone="onMedia" />
        )}
      </View>
    </View>
  );
}

/** An encrypted photo or video, readable for as long as it is on show. */
export function AttachmentTile(props: Props) {
  return <Tile key={props.attachment.digest} {...props} />;
}
