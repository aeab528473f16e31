import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { Size } from '@/domain/media/sizes';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** Draws an image into a new JPEG file, which is upright and holds nothing but its pixels. */
export async function renderImage(
  source: Source,
  edit?: (context: ImageManipulatorContext, upright: Size) => void,
) {
  const context = ImageManipulator.manipulate(source);
  // The garbage collector does not know how much memory a decoded photo holds.
  const held: { release(): void }[] = [context];
  async function render() {
    const image = await context.renderAsync();
    held.push(image);
    return image;
  }

  try {
    if (edit) edit(context, await render());
    const { uri, width, height } = await (
      await render()
    ).saveAsync({ format: SaveFormat.JPEG, compress: 0.82 });
    return { uri, width, height };
  } finally {
    held.forEach((object) => object.release());
  }
}
