import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { CLIP } from './clipEncoder';

/** Gives the URI of a temporary picture of the view, in the clip's size. */
export async function captureStill(view: View): Promise<string> {
  // On iOS the library takes the size in points, and answers with a bare path.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const place = await captureRef(view, {
    format: 'jpg',
    quality: 0.85,
    width: CLIP.width / scale,
    height: CLIP.height / scale,
  });
  return place.startsWith('/') ? `file://${place}` : place;
}
