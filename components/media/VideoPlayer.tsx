import { VideoView } from 'expo-video';
import { View } from 'react-native';
import { notDuringCall } from '@/domain/media/refusals';
import type { Showable, Video } from '@/domain/media/types';
import { selectIsInCall } from '@/features/call/slice';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { useVideoPlayback, type PlaybackOptions } from '@/hooks/media/useVideoPlayback';
import { useLiveState } from '@/hooks/useLiveState';
import { LoadState } from './LoadState';
import { Picture } from './Picture';

interface Options extends PlaybackOptions {
  /** The system's own controls. */
  controls?: boolean;
}

function Playing({
  uri,
  onFailed,
  controls = true,
  ...options
}: Options & { uri: string; onFailed: () => void }) {
  const { player, isWaiting } = useVideoPlayback(uri, onFailed, options);
  return (
    <>
      <VideoView
        player={player}
        nativeControls={controls}
        contentFit="contain"
        playsInline
        // Android's other kind of surface ignores rounded corners and lags behind a swipe.
        surfaceType="textureView"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      {isWaiting && <LoadState />}
    </>
  );
}

/** Plays as soon as it can, unless it is `paused`. */
export function VideoPlayer({
  media,
  className = 'flex-1',
  ...options
}: Options & { media: Showable<Video>; className?: string }) {
  const { uri, error, retry, markBroken } = useMediaUri(media);
  const isInCall = useLiveState(selectIsInCall);
  return (
    <View className={className}>
      {uri && !isInCall ? (
        <Playing key={uri} uri={uri} onFailed={markBroken} {...options} />
      ) : (
        <>
          <Picture media={media} contentFit="contain" />
          {isInCall ? (
            <LoadState error={notDuringCall().message} />
          ) : (
            <LoadState error={error} onRetry={retry} />
          )}
        </>
      )}
    </View>
  );
}
