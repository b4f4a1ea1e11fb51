import type { ImageProcessor } from '../../src/services/types';
import type { BlobStore } from './blobStore';

export function createCanvasContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  // Every canvas here is encoded once, which is faster from main memory than from the GPU.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a canvas of ${width} x ${height} pixels`);
  context.imageSmoothingQuality = 'high';
  return context;
}

export function createBrowserImageProcessor(blobStore: BlobStore): ImageProcessor {
  return {
    async resizeImage({ uri, maxLongEdge, format, quality }) {
      // Decoding applies the EXIF orientation, and encoding drops all metadata.
      const bitmap = await createImageBitmap(await blobStore.readBlob(uri));
      const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const context = createCanvasContext(width, height);
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const blob = await context.canvas.convertToBlob({ type: `image/${format}`, quality });
      return { uri: await blobStore.writeTemporaryFile(blob, format), width, height };
    },
  };
}
