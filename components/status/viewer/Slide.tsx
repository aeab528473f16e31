import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { LoadState } from '@/components/media/LoadState';
import { MediaImage } from '@/components/media/MediaImage';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { describeError } from '@/domain/refusal';
import type { Place } from '@/domain/status/playlist';
import { useStatusContent } from '@/hooks/status/useStatusContent';
import { useStillTimer } from '@/hooks/status/useStillTimer';
import { useSession } from '@/hooks/useSession';
import { TextCanvas } from './TextCanvas';

interface Props {
  place: Place;
  /** The other slide is the next one, which loads and draws unseen. */
  isCurrent: boolean;
  isInView: boolean;
  isPaused: boolean;
  progress: SharedValue<number>;
  /** Without it, the slide stays until the member moves on. */
  onEnd?: () => void;
}

export function Slide({
  place: { id, ownerId },
  isCurrent,
  isInView,
  isPaused,
  progress,
  onEnd,
}: Props) {
  const { status } = useSession();
  const { content, error, retry } = useStatusContent(id);
  const [hasLoaded, setHasLoaded] = useState(false);
  const isReady = hasLoaded || content?.kind === 'text';
  const isShown = isCurrent && isInView && isReady;
  const isPlaying = isShown && !isPaused;

  useEffect(() => {
    if (isCurrent) progress.set(0);
  }, [isCurrent, progress]);

  useEffect(() => {
    // A tick later, so that the write does not hold back the frame.
    if (isShown) setTimeout(() => status.markViewed({ id, ownerId }));
  }, [isShown, status, id, ownerId]);

  useStillTimer(isPlaying && content?.kind !== 'video', progress, () => onEnd?.());

  return (
    <View
      testID={id}
      aria-hidden={!isCurrent}
      aria-busy={!isReady}
      className="absolute inset-0"
      style={{ opacity: isCurrent ? 1 : 0, pointerEvents: isCurrent ? 'auto' : 'none' }}
    >
      {!content && <LoadState error={error && describeError(error)} onRetry={retry} />}
      {content?.kind === 'text' && <TextCanvas text={content.text} bgColor={content.bgColor} />}
      {content?.kind === 'photo' && (
        <MediaImage media={content} label="Photo status" onLoad={() => setHasLoaded(true)} />
      )}
      {content?.kind === 'video' && (
        <VideoPlayer
          media={content}
          controls={false}
          paused={!isPlaying}
          onReady={() => setHasLoaded(true)}
          onProgress={(fraction) => progress.set(fraction)}
          onEnd={onEnd}
        />
      )}
    </View>
  );
}
