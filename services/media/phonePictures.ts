import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { invariant } from 'es-toolkit/util/invariant';
import { Image } from 'expo-image';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { BLURHASH } from '@/domain/media/placeholder';
import { SECOND } from '@/domain/time';
import { phoneFiles } from './phoneFiles';
import { STILL_EDGE, type Pictures } from './pictures';
import { renderImage } from './renderImage';

const LOAD_TIMEOUT = 20 * SECOND;

/** Before this, iOS answers a request for frames with none. */
function whenReady(player: VideoPlayer) {
  return new Promise<void>((resolve, reject) => {
    const settle = ({ status }: Pick<VideoPlayer, 'status'>) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error('The video did not load.'));
    };
    player.addListener('statusChange', settle);
    settle(player);
  });
}

export const phonePictures: Pictures = {
  async stillOf(videoUri) {
    const player = createVideoPlayer(videoUri);
    try {
      await withTimeout(() => whenReady(player), LOAD_TIMEOUT);
      const [frame] = await player.generateThumbnailsAsync([0], {
        maxWidth: STILL_EDGE,
        maxHeight: STILL_EDGE,
      });
      invariant(frame, 'The video gave no frame.');
      return (await renderImage(frame)).uri;
    } finally {
      player.release();
    }
  },

  async blurhashOf(imageUri) {
    const { sampleEdge: edge, components } = BLURHASH;
    const sample = await renderImage(imageUri, (image) =>
      image.resize({ width: edge, height: edge }),
    );
    try {
      return await Image.generateBlurhashAsync(sample.uri, [components, components]);
    } finally {
      await phoneFiles.discard(sample.uri);
    }
  },
};
