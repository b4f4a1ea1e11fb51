import type { Photo } from '../../src/domain/photo/photo';
import { createManagedFiles } from '../../src/storage/managedFiles';
import { createPhotoFiles } from '../../src/storage/photoFiles';
import { getRenditionPath } from '../../src/storage/renditions';
import {
  CACHE_DIRECTORY_URI,
  DOCUMENT_DIRECTORY_URI,
  fetchBlob,
  type FileLink,
} from '../browser/blobStore';
import { createCanvasContext } from '../browser/browserImageProcessor';
import type { BrowserServices } from '../browser/browserServices';
import { getSamplePhotoUrl, getSourceSampleName, SAMPLE_PHOTO_NAMES } from './samplePhotos';

const MOSAIC_COLUMN_COUNT = 4;
const MOSAIC_QUALITY = 0.88;

function fetchSampleBlobs(): Promise<Blob[]> {
  return Promise.all(SAMPLE_PHOTO_NAMES.map((name) => fetchBlob(getSamplePhotoUrl(name))));
}

async function createSampleLinks(): Promise<(photo: Photo) => FileLink> {
  const blobs = await fetchSampleBlobs();
  return (photo) => {
    const name = getSourceSampleName(photo);
    return {
      url: getSamplePhotoUrl(name),
      size: blobs[SAMPLE_PHOTO_NAMES.indexOf(name)]?.size ?? 0,
    };
  };
}

/** Gives each photo from `buildSamplePhoto` a file that links to its sample. */
export async function seedSampleFiles(
  { blobStore }: BrowserServices,
  photos: Photo[],
): Promise<void> {
  const getLink = await createSampleLinks();
  await blobStore.writeLinks(
    photos.map((photo) => [DOCUMENT_DIRECTORY_URI + photo.filePath, getLink(photo)]),
  );
}

/** Links the renditions too, so that a timed screen does not build them. */
export async function seedSampleRenditions(
  { blobStore }: BrowserServices,
  photos: Photo[],
): Promise<void> {
  const getLink = await createSampleLinks();
  await blobStore.writeLinks(
    photos.map((photo) => [
      CACHE_DIRECTORY_URI + getRenditionPath(photo.filePath, 'standard'),
      getLink(photo),
    ]),
  );
}

/** Returns a Park-Miller generator of fractions from 0 to 1, so that every run draws the same. */
function createRandomGenerator(): () => number {
  let state = 4471;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

// Added noise would vanish on downscaling; a mosaic keeps a real photo's detail at every size.
function drawMosaic(
  { width, height }: Photo,
  samples: ImageBitmap[],
  getRandom: () => number,
): Promise<Blob> {
  const context = createCanvasContext(width, height);
  const tileWidth = width / MOSAIC_COLUMN_COUNT;
  const tileHeight = height / MOSAIC_COLUMN_COUNT;
  for (let tileIndex = 0; tileIndex < MOSAIC_COLUMN_COUNT ** 2; tileIndex += 1) {
    const sample = samples[Math.floor(getRandom() * samples.length)] as ImageBitmap;
    const cropWidth = sample.width * (0.8 + 0.2 * getRandom());
    const cropHeight = (cropWidth * height) / width;
    context.drawImage(
      sample,
      (sample.width - cropWidth) * getRandom(),
      (sample.height - cropHeight) * getRandom(),
      cropWidth,
      cropHeight,
      (tileIndex % MOSAIC_COLUMN_COUNT) * tileWidth,
      Math.floor(tileIndex / MOSAIC_COLUMN_COUNT) * tileHeight,
      tileWidth,
      tileHeight,
    );
  }
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: MOSAIC_QUALITY });
}

/** Gives each photo a distinct file of 400 to 600 kB, and the rendition that an import prepares. */
export async function seedMosaicFiles(services: BrowserServices, photos: Photo[]): Promise<void> {
  const blobs = await fetchSampleBlobs();
  const samples = await Promise.all(blobs.map((blob) => createImageBitmap(blob)));
  const photoFiles = createPhotoFiles(services, createManagedFiles(services.fileSystem));
  const getRandom = createRandomGenerator();
  for (const photo of photos) {
    const mosaic = await drawMosaic(photo, samples, getRandom);
    await services.blobStore.writeFile(DOCUMENT_DIRECTORY_URI + photo.filePath, mosaic);
    await photoFiles.getRenditionUri(photo, 'standard');
  }
}
