import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileSystem, FileWriter } from '../types';

/**
 * Copying or moving with `overwrite` deletes the target before it opens the source, so a missing
 * source has to be refused first.
 */
function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new Error(`File does not exist: ${uri}`);
  return file;
}

function prepareTargetFile(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function openWriter(uri: string): Promise<FileWriter> {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

/**
 * Listing, directory size and MD5 use the legacy API, which runs them on a native thread; the
 * File and Directory classes would block JavaScript for tens of thousands of photos. Writes and
 * stream reads exist only as synchronous calls.
 */
export const fileSystem: FileSystem = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,

  // Paths.join leaves [, ], | and ^ unencoded, and java.net.URI rejects them.
  getFileUri: (directoryUri, fileName) => directoryUri + encodeURIComponent(fileName),

  getDisplayUri: async (uri) => uri,
  hasFile: async (uri) => new File(uri).exists,

  async listFileNames(directoryUri) {
    return new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : [];
  },

  getFileSize: async (uri) => getExistingFile(uri).size,

  async getDirectorySize(directoryUri) {
    const info = await getInfoAsync(directoryUri);
    return info.exists ? info.size : 0;
  },

  getAvailableByteCount: async () => Paths.availableDiskSpace ?? null,

  async getMd5(uri) {
    const info = await getInfoAsync(uri, { md5: true });
    if (!info.exists || !info.md5) throw new Error(`Cannot read the MD5 digest of ${uri}`);
    return info.md5;
  },

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),

  async writeBytes(uri, bytes) {
    // On a full Android disk File.write ignores a short write. A file handle throws instead.
    const writer = await openWriter(uri);
    try {
      await writer.write(bytes);
    } finally {
      await writer.close();
    }
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      read: async (byteCount) => handle.readBytes(byteCount),
      close: () => handle.close(),
    };
  },

  openWriter,

  async copyFile(sourceUri, targetUri) {
    await getExistingFile(sourceUri).copy(prepareTargetFile(targetUri), { overwrite: true });
  },

  async moveFile(sourceUri, targetUri) {
    await getExistingFile(sourceUri).move(prepareTargetFile(targetUri), { overwrite: true });
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteDirectory(directoryUri) {
    const directory = new Directory(directoryUri);
    if (directory.exists) directory.delete();
  },
};
