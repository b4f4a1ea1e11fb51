import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '../types';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/**
 * Decoding applies the EXIF rotation, and saving encodes the pixels alone, which drops the GPS
 * position and all other metadata.
 */
export const imageProcessor: ImageProcessor = {
  async resizeImage({ uri, maxLongEdge, format, quality }) {
    const context = ImageManipulator.manipulate(uri);
    let decodedImage: ImageRef | undefined;
    let resizedImage: ImageRef | undefined;
    try {
      decodedImage = await context.renderAsync();
      const { width, height } = decodedImage;
      // resize enlarges a small image, and distorts an image when it is given both sides.
      if (Math.max(width, height) > maxLongEdge) {
        context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
        resizedImage = await context.renderAsync();
      }
      const result = await (resizedImage ?? decodedImage).saveAsync({
        format: SAVE_FORMATS[format],
        compress: quality,
      });
      return { uri: result.uri, width: result.width, height: result.height };
    } finally {
      // Each holds a native bitmap, 200 MB for a 50-megapixel photo.
      resizedImage?.release();
      decodedImage?.release();
      context.release();
    }
  },
};
