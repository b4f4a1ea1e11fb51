import type { DocumentPicker, ImagePicker } from '../../src/services/types';
import { getSamplePhotoName, getSamplePhotoUrl } from '../scenarios/samplePhotos';
import { fetchBlob, type BlobStore } from './blobStore';

/** Resolves with an empty array on cancel. */
function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserImagePicker(blobStore: BlobStore): ImagePicker {
  let captureCount = 0;

  function captureSamplePhoto(): Promise<Blob> {
    const name = getSamplePhotoName(captureCount);
    captureCount += 1;
    return fetchBlob(getSamplePhotoUrl(name));
  }

  return {
    requestPermission: async () => true,
    hasPermission: async () => true,
    async pickImages(source, selectionLimit) {
      const blobs =
        source === 'camera'
          ? [await captureSamplePhoto()]
          : await chooseFiles({ accept: 'image/*', multiple: selectionLimit !== 1 });
      return Promise.all(blobs.map((blob) => blobStore.writeTemporaryFile(blob, 'jpg')));
    },
    getPendingImages: async () => [],
  };
}

export function createBrowserDocumentPicker(blobStore: BlobStore): DocumentPicker {
  return {
    async pickFile() {
      const [file] = await chooseFiles({ accept: '', multiple: false });
      return file ? blobStore.writeTemporaryFile(file, 'tar') : null;
    },
  };
}
