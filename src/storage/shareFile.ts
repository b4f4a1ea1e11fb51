import type { Services, SharedMimeType } from '../services/types';
import { isCausedByFullDisk } from './diskSpace';
import { createTemporaryDirectoryUri } from './temporaryFiles';

/** 'sheetClosed' does not mean sent: the platforms report a cancel the same way. */
export type ShareResult = 'sheetClosed' | 'unavailable' | 'storageFull' | 'failed';

interface ShareRequest {
  uri: string;
  mimeType: SharedMimeType;
  /** The receiver sees the name on disk, so with this set a renamed copy is shared. */
  fileName?: string;
}

export async function shareFile(
  { fileSystem, sharing }: Pick<Services, 'fileSystem' | 'sharing'>,
  { uri, mimeType, fileName }: ShareRequest,
): Promise<ShareResult> {
  try {
    if (!(await sharing.isAvailable())) return 'unavailable';
    let sharedUri = uri;
    if (fileName !== undefined) {
      sharedUri = fileSystem.getFileUri(createTemporaryDirectoryUri(fileSystem), fileName);
      await fileSystem.copyFile(uri, sharedUri);
    }
    await sharing.shareFile(sharedUri, mimeType);
    return 'sheetClosed';
  } catch (error) {
    return (await isCausedByFullDisk(fileSystem, error)) ? 'storageFull' : 'failed';
  }
}
