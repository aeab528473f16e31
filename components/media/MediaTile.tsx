import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { cn, Icon, Text, Touchable } from '@/components/ui';
import { tileSize } from '@/domain/media/sizes';
import type { Showable, Visual } from '@/domain/media/types';
import { usePicture } from '@/hooks/media/usePicture';
import { formatDuration } from '@/utils/durations';
import { Centred } from './Centred';
import { Picture } from './Picture';
import { UploadRing } from './UploadRing';

interface Props {
  media: Showable<Visual>;
  /** Its width. The height follows from the picture's shape. */
  maxWidth?: number;
  /** Makes it a square of this edge instead. */
  size?: number;
  onPress: () => void;
  onLongPress?: () => void;
  /** Given while the file waits to be uploaded. */
  onCancel?: () => void;
  className?: string;
}

const disc = 'size-12 items-center justify-center rounded-full bg-scrim/60';

/** Has its final size before the file loads, so that a list never jumps. */
export function MediaTile({
  media,
  maxWidth = 240,
  size,
  onPress,
  onLongPress,
  onCancel,
  className,
}: Props) {
  const { uri, error, markBroken } = usePicture(media);
  const length = media.kind === 'video' && formatDuration(media.durationSec);
  const label = length ? `Video, ${length}` : error ? 'Photo, not loaded' : 'Photo';
  // In a grid, a disc would hide most of a video.
  const sign = length ? !size && Play : error !== null && ImageOff;

  return (
    <View
      className={cn('overflow-hidden rounded-card bg-sunken', className)}
      style={size ? { width: size, height: size } : tileSize(media, maxWidth)}
    >
      <Touchable
        aria-label={label}
        className="flex-1 items-center justify-center"
        onPress={onPress}
        onLongPress={onLongPress}
      >
        <Picture media={media} uri={uri} onError={markBroken} />
        {sign && !onCancel && (
          <View className={disc}>
            <Icon icon={sign} filled={sign === Play} tone="onMedia" />
          </View>
        )}
        {length && !onCancel && (
          <View className="absolute bottom-2 left-2 flex-row items-center gap-1 rounded-full bg-scrim/70 px-2 py-0.5">
            {!sign && <Icon icon={Play} filled tone="onMedia" size={10} />}
            <Text
              variant="micro"
              tone="onMedia"
              maxFontSizeMultiplier={1.3}
              className="font-semibold"
            >
              {length}
            </Text>
          </View>
        )}
      </Touchable>
      {onCancel && (
        <Centred>
          <View className={disc}>
            <UploadRing media={media} tone="onMedia" onCancel={onCancel} />
          </View>
        </Centred>
      )}
    </View>
  );
}
