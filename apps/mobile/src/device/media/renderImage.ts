import type { SharedRefType } from 'expo';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import type { Size } from './MediaDevices';

/** The caller must release the returned image. */
export async function renderImage(
  source: string | SharedRefType<'image'>,
  size?: Size,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
