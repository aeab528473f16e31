import type { ImageProps } from 'expo-image';
import { View } from 'react-native';
import type { Photo, Showable } from '@/domain/media/types';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { LoadState } from './LoadState';
import { Picture } from './Picture';

interface Props extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  media: Showable<Photo>;
  label?: string;
  onLoad?: () => void;
  className?: string;
}

export function MediaImage({
  media,
  label = 'Photo',
  contentFit = 'contain',
  className = 'flex-1',
  ...props
}: Props) {
  const { uri, error, retry, markBroken } = useMediaUri(media);
  return (
    <View className={className}>
      <Picture
        media={media}
        uri={uri}
        label={label}
        contentFit={contentFit}
        onError={markBroken}
        {...props}
      />
      {!uri && <LoadState error={error} onRetry={retry} />}
    </View>
  );
}
