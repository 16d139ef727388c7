import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoAdapter } from '../types';

export const photos: PhotoAdapter = {
  // The system picker needs no library permission.
  async pickFromGallery() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return result.assets?.[0]?.uri ?? null;
  },

  async resizeToJpeg(uri, maxDimension) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxDimension)
      context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    for (const nativeObject of [context, original, image]) nativeObject.release();
    return jpeg.uri;
  },

  async createUploadBody(uri) {
    const body = new FormData();
    // React Native streams a part of this shape from disk, which the DOM types do not describe.
    body.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
    return body;
  },
};
