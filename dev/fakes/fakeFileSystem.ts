import { createHash } from 'node:crypto';

import type { FileReader, FileSystem, FileWriter } from '../../src/services/types';
import { getEntryNames } from './directoryEntries';
import type { FakeProcess } from './fakeProcess';

export function createFakeFileSystem(appProcess: FakeProcess): FileSystem {
  const { device } = appProcess;
  const runCall = appProcess.runCall.bind(appProcess);

  // A failure or a kill at `finishWrite` leaves half a file, as a non-atomic write does.
  function writeInTwoSteps(uri: string, bytes: Uint8Array): Promise<void> {
    device.writeFileOrThrow(uri, bytes.subarray(0, Math.floor(bytes.length / 2)));
    return runCall('finishWrite', uri, () => device.writeFileOrThrow(uri, bytes));
  }

  function createReader(uri: string): FileReader {
    const bytes = device.readFile(uri);
    let offset = 0;
    return {
      read: (byteCount) =>
        runCall('read', uri, () => {
          const chunk = bytes.slice(offset, offset + byteCount);
          offset += chunk.length;
          return chunk;
        }),
      close: () => undefined,
    };
  }

  function createWriter(uri: string): FileWriter {
    device.writeFileOrThrow(uri, new Uint8Array());
    return {
      write: (bytes) =>
        runCall('write', uri, () =>
          device.writeFileOrThrow(uri, Buffer.concat([device.readFile(uri), bytes])),
        ),
      close: () => appProcess.runOperation(() => undefined),
    };
  }

  function listFileUris(directoryUri: string): string[] {
    return device.listFilePaths(directoryUri).map((path) => directoryUri + path);
  }

  return {
    documentDirectoryUri: device.documentDirectoryUri,
    cacheDirectoryUri: device.cacheDirectoryUri,
    getFileUri: (directoryUri, fileName) => directoryUri + encodeURIComponent(fileName),
    getDisplayUri: (uri) => appProcess.runOperation(() => uri),
    hasFile: (uri) => runCall('hasFile', uri, () => device.files.has(uri)),
    listFileNames: (directoryUri) =>
      runCall('listFileNames', directoryUri, () =>
        getEntryNames(device.listFilePaths(directoryUri)),
      ),
    getFileSize: (uri) => runCall('getFileSize', uri, () => device.readFile(uri).length),
    getDirectorySize: (directoryUri) =>
      runCall('getDirectorySize', directoryUri, () =>
        listFileUris(directoryUri).reduce((sum, uri) => sum + device.readFile(uri).length, 0),
      ),
    getAvailableByteCount: () =>
      runCall('getAvailableByteCount', '', () =>
        device.reportsAvailableByteCount ? device.availableByteCount : null,
      ),
    getMd5: (uri) =>
      runCall('getMd5', uri, () => createHash('md5').update(device.readFile(uri)).digest('hex')),
    readBytes: (uri) => runCall('readBytes', uri, () => device.readFile(uri).slice()),
    readBase64: (uri) =>
      runCall('readBase64', uri, () => Buffer.from(device.readFile(uri)).toString('base64')),
    writeBytes: (uri, bytes) => runCall('writeBytes', uri, () => writeInTwoSteps(uri, bytes)),
    openReader: (uri) => runCall('openReader', uri, () => createReader(uri)),
    openWriter: (uri) => runCall('openWriter', uri, () => createWriter(uri)),
    copyFile: (sourceUri, targetUri) =>
      runCall('copyFile', targetUri, () => writeInTwoSteps(targetUri, device.readFile(sourceUri))),
    moveFile: (sourceUri, targetUri) =>
      runCall('moveFile', targetUri, () => {
        const bytes = device.readFile(sourceUri);
        device.files.delete(sourceUri);
        device.deleteFile(targetUri);
        device.files.set(targetUri, bytes);
      }),
    deleteFile: (uri) => runCall('deleteFile', uri, () => device.deleteFile(uri)),
    deleteDirectory: (directoryUri) =>
      runCall('deleteDirectory', directoryUri, () =>
        listFileUris(directoryUri).forEach((uri) => device.deleteFile(uri)),
      ),
  };
}
