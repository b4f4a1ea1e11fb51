import type { FileSystem } from '../../services/types';
import { StorageFullError } from '../../storage/diskSpace';
import type { ManagedFiles } from '../../storage/managedFiles';
import { createTemporaryDirectoryUri } from '../../storage/temporaryFiles';
import type { BuiltReport } from './buildReport';

/** Writes under a temporary name first, so that a partial file never has the final path. */
export async function storeReportFile(
  fileSystem: FileSystem,
  managedFiles: ManagedFiles,
  { bytes, reportExport }: BuiltReport,
): Promise<void> {
  const directoryUri = createTemporaryDirectoryUri(fileSystem);
  const uri = fileSystem.getFileUri(directoryUri, 'report.pdf');
  try {
    await fileSystem.writeBytes(uri, bytes);
    const byteCount = await fileSystem.getFileSize(uri);
    if (byteCount !== bytes.length) {
      throw new StorageFullError(`Wrote byteCount=${byteCount}, expected ${bytes.length}`);
    }
    await managedFiles.adoptFile(uri, reportExport.filePath);
  } finally {
    await fileSystem.deleteDirectory(directoryUri);
  }
}
