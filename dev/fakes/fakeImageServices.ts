import type { ImagePicker, ImageProcessor } from '../../src/services/types';
import { createFakeImage, decodeFakeImage } from './fakeImage';
import { createPendingPromise, type FakeProcess } from './fakeProcess';

/** The IEND chunk's type and checksum, by which the app recognizes a complete PNG. */
const PNG_TRAILER = Buffer.from('49454e44ae426082', 'hex');

export function createFakeImagePicker(appProcess: FakeProcess): ImagePicker {
  const { device } = appProcess;

  function copyToCache(bytes: Uint8Array): string {
    const uri = device.createTemporaryUri('ImagePicker', 'jpg');
    // The copy takes no disk space, so that a full disk fails in the app's code, after the picker.
    device.availableByteCount += bytes.length;
    device.writeFile(uri, bytes);
    return uri;
  }

  return {
    requestPermission: (source) => appProcess.runOperation(() => device.permissions[source]),
    hasPermission: (source) => appProcess.runOperation(() => device.permissions[source]),
    pickImages: (source, selectionLimit) =>
      appProcess.runOperation(() => {
        device.pickerRequests.push({ source, selectionLimit });
        if (!device.permissions[source]) throw new Error(`Missing ${source} permission`);
        const result = device.pickerResults.shift() ?? [createFakeImage()];
        if (result === 'cancel') return [];
        if (Array.isArray(result)) return result.map(copyToCache);
        if (!('pending' in result)) throw result;
        device.pendingImageUris = result.pending.map(copyToCache);
        return createPendingPromise();
      }),
    getPendingImages: () => appProcess.runOperation(() => device.pendingImageUris.splice(0)),
  };
}

export function createFakeImageProcessor(appProcess: FakeProcess): ImageProcessor {
  const { device } = appProcess;
  return {
    resizeImage: (request) =>
      appProcess.runCall('resizeImage', request.uri, () => {
        device.resizeRequests.push(request);
        const source = decodeFakeImage(device.readFile(request.uri));
        const isRotated = source.orientation >= 5;
        const scale = Math.min(1, request.maxLongEdge / Math.max(source.width, source.height));
        const width = Math.round((isRotated ? source.height : source.width) * scale);
        const height = Math.round((isRotated ? source.width : source.height) * scale);
        const image = createFakeImage({ label: source.label, width, height });
        const bytes = request.format === 'png' ? Buffer.concat([image, PNG_TRAILER]) : image;
        const extension = request.format === 'png' ? 'png' : 'jpg';
        const uri = device.createTemporaryUri('ImageManipulator', extension);
        device.writeFile(uri, device.truncatesImages ? bytes.subarray(0, -8) : bytes);
        return { uri, width, height };
      }),
  };
}
