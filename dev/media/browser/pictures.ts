import { encode } from 'blurhash';
import { invariant } from 'es-toolkit';
import { BLURHASH } from '@/domain/media/placeholder';
import { fitWithin, type Size } from '@/domain/media/sizes';
import { STILL_EDGE, type Pictures } from '@/services/media/pictures';
import { blobAt } from './files';

function draw(source: CanvasImageSource, { width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  invariant(context, 'This browser cannot draw.');
  context.drawImage(source, 0, 0, width, height);
  return context;
}

export const browserPictures: Pictures = {
  async stillOf(videoUri) {
    const video = document.createElement('video');
    try {
      await new Promise((resolve, reject) => {
        video.onseeked = resolve;
        video.onerror = () => reject(new Error('This browser cannot play the video.'));
        Object.assign(video, { crossOrigin: 'anonymous', preload: 'metadata', src: videoUri });
        // Only a seek promises a frame that is ready to draw.
        video.currentTime = 0.001;
      });
      const size = fitWithin({ width: video.videoWidth, height: video.videoHeight }, STILL_EDGE);
      return URL.createObjectURL(
        await draw(video, size).canvas.convertToBlob({ type: 'image/jpeg' }),
      );
    } finally {
      video.removeAttribute('src');
      video.load();
    }
  },

  async blurhashOf(imageUri) {
    const { sampleEdge: edge, components } = BLURHASH;
    const image = await createImageBitmap(await blobAt(imageUri));
    const { data } = draw(image, { width: edge, height: edge }).getImageData(0, 0, edge, edge);
    return encode(data, edge, edge, components, components);
  },
};
