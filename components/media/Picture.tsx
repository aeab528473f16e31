import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { idOf } from '@/domain/media/keys';
import { isPlaceholder } from '@/domain/media/placeholder';
import { tileSize } from '@/domain/media/sizes';
import type { Showable, Visual } from '@/domain/media/types';

interface Props extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError' | 'allowDownscaling'> {
  media: Showable<Visual>;
  uri?: string;
  label?: string;
}

/** Fills its parent with the blurred placeholder, and then with the picture at `uri`. */
export function Picture({ media, uri, label = '', contentFit = 'cover', onLoad, ...props }: Props) {
  return (
    <Image
      source={uri ? { uri } : null}
      placeholder={
        isPlaceholder(media.placeholder)
          ? { blurhash: media.placeholder, ...tileSize(media, 16) }
          : null
      }
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={idOf(media)}
      // The library's own copy on disk would outlast a deletion and a sign-out.
      cachePolicy="memory"
      draggable={false}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      // The placeholder's loading must not pass for the picture's.
      onLoad={uri ? onLoad : undefined}
      {...props}
    />
  );
}
