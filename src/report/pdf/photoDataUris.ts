import { splitIntoChunks } from '../../domain/chunks';
import type { Photo } from '../../domain/photo/photo';
import type { Services } from '../../services/types';
import { isCausedByFullDisk } from '../../storage/diskSpace';
import { throwIfAborted } from '../../storage/jobMonitor';
import type { PhotoFiles } from '../../storage/photoFiles';
import type { RenditionSize } from '../../storage/renditions';
import type { PhotoSelection } from '../photoSelection';
import type { PhotoDataUris } from '../reportContent';
import type { ExportMonitor } from './exportMonitor';

const CONCURRENT_READ_COUNT = 8;

export interface ReportDependencies {
  services: Pick<Services, 'fileSystem' | 'printer' | 'clock'>;
  photoFiles: PhotoFiles;
}

/** Returns null for a missing or undecodable photo, which must not block the whole report. */
async function readPhotoDataUri(
  { services: { fileSystem }, photoFiles }: ReportDependencies,
  photo: Photo,
  renditionSize: RenditionSize,
): Promise<string | null> {
  try {
    const uri = await photoFiles.getRenditionUri(photo, renditionSize);
    return uri === null ? null : `data:image/jpeg;base64,${await fileSystem.readBase64(uri)}`;
  } catch (error) {
    if (await isCausedByFullDisk(fileSystem, error)) throw error;
    return null;
  }
}

export async function readPhotoDataUris(
  dependencies: ReportDependencies,
  { photos, renditionSize }: Pick<PhotoSelection, 'photos' | 'renditionSize'>,
  monitor: ExportMonitor = {},
): Promise<PhotoDataUris> {
  const dataUris = new Map<string, string>();
  let preparedCount = 0;
  for (const batch of splitIntoChunks(photos, CONCURRENT_READ_COUNT)) {
    throwIfAborted(monitor.signal);
    await Promise.all(
      batch.map(async (photo) => {
        const dataUri = await readPhotoDataUri(dependencies, photo, renditionSize);
        if (dataUri !== null) dataUris.set(photo.id, dataUri);
        preparedCount += 1;
        monitor.onProgress?.({ stage: 'photos', preparedCount, photoCount: photos.length });
      }),
    );
  }
  return dataUris;
}
