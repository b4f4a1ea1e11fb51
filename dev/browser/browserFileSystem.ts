import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { FileSystem } from '../../src/services/types';
import { getEntryNames } from '../fakes/directoryEntries';
import { CACHE_DIRECTORY_URI, DOCUMENT_DIRECTORY_URI, type BlobStore } from './blobStore';

/** A browser reports only its own quota, which says nothing about a phone. */
const AVAILABLE_BYTE_COUNT = 24_000_000_000;

async function getBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}

function getBlobBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(new Error('Failed to read a blob', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

export function createBrowserFileSystem(blobStore: BlobStore): FileSystem {
  async function readBytes(uri: string): Promise<Uint8Array> {
    return getBlobBytes(await blobStore.readBlob(uri));
  }

  async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
    await blobStore.writeFile(targetUri, await blobStore.getFile(sourceUri));
  }

  return {
    documentDirectoryUri: DOCUMENT_DIRECTORY_URI,
    cacheDirectoryUri: CACHE_DIRECTORY_URI,
    getFileUri: (directoryUri, fileName) => directoryUri + encodeURIComponent(fileName),
    getDisplayUri: (uri) => blobStore.getUrl(uri),
    hasFile: async (uri) => (await blobStore.findFile(uri)) !== undefined,
    async listFileNames(directoryUri) {
      const uris = await blobStore.listUris(directoryUri);
      return getEntryNames(uris.map((uri) => uri.slice(directoryUri.length)));
    },
    getFileSize: async (uri) => (await blobStore.getFile(uri)).size,
    async getDirectorySize(directoryUri) {
      const files = await blobStore.listFiles(directoryUri);
      return files.reduce((sum, file) => sum + file.size, 0);
    },
    getAvailableByteCount: async () => AVAILABLE_BYTE_COUNT,
    getMd5: async (uri) => bytesToHex(md5(await readBytes(uri))),
    readBytes,
    readBase64: async (uri) => getBlobBase64(await blobStore.readBlob(uri)),
    writeBytes: (uri, bytes) => blobStore.writeFile(uri, createBlob(bytes)),
    async openReader(uri) {
      const blob = await blobStore.readBlob(uri);
      let offset = 0;
      return {
        read(byteCount) {
          const chunk = blob.slice(offset, offset + byteCount);
          offset += chunk.size;
          return getBlobBytes(chunk);
        },
        close: () => undefined,
      };
    },
    async openWriter(uri) {
      const chunks: Blob[] = [];
      return {
        async write(bytes) {
          chunks.push(createBlob(bytes));
        },
        close: () => blobStore.writeFile(uri, new Blob(chunks)),
      };
    },
    copyFile,
    async moveFile(sourceUri, targetUri) {
      await copyFile(sourceUri, targetUri);
      await blobStore.deleteFile(sourceUri);
    },
    deleteFile: (uri) => blobStore.deleteFile(uri),
    deleteDirectory: (directoryUri) => blobStore.deleteDirectory(directoryUri),
  };
}
