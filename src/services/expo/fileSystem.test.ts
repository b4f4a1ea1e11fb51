import { File, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { fileSystem } from './fileSystem';

const fileUri = `${fileSystem.cacheDirectoryUri}report.pdf`;

afterEach(() => jest.restoreAllMocks());

describe('fileSystem', () => {
  it('encodes the characters that java.net.URI rejects in a file name', () => {
    expect(fileSystem.getFileUri('file:///cache/', '宁 [A]^|#%.pdf')).toBe(
      'file:///cache/%E5%AE%81%20%5BA%5D%5E%7C%23%25.pdf',
    );
  });

  it('displays a file from its own URI', async () => {
    expect(await fileSystem.getDisplayUri('file:///a.jpg')).toBe('file:///a.jpg');
  });

  it.each([200_000_000, 0, null])('returns %p when the platform reports it', async (byteCount) => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(byteCount as number);

    expect(await fileSystem.getAvailableByteCount()).toBe(byteCount);
  });

  it('rejects when an existing directory cannot be listed', async () => {
    jest.mocked(readDirectoryAsync).mockRejectedValueOnce(new Error('Cannot read directory'));

    await expect(fileSystem.listFileNames(fileSystem.cacheDirectoryUri)).rejects.toThrow(
      'Cannot read directory',
    );
  });

  it('rejects getMd5 when an existing file cannot be read', async () => {
    jest.mocked(getInfoAsync).mockResolvedValueOnce({ exists: true } as never);

    await expect(fileSystem.getMd5('file:///a.jpg')).rejects.toThrow(
      'Cannot read the MD5 digest of file:///a.jpg',
    );
  });

  it('rejects and closes the handle when a write fails', async () => {
    const close = jest.fn();
    const writeBytes = jest.fn(() => {
      throw new Error('ENOSPC');
    });
    jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close } as never);

    await expect(fileSystem.writeBytes(fileUri, new Uint8Array(1))).rejects.toThrow('ENOSPC');

    expect(close).toHaveBeenCalledTimes(1);
  });

  it('rejects when an existing file cannot be deleted', async () => {
    await fileSystem.writeBytes(fileUri, new Uint8Array(1));
    jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
      throw new Error('Unable to delete file');
    });

    await expect(fileSystem.deleteFile(fileUri)).rejects.toThrow('Unable to delete file');
  });

  it.each([
    ['copyFile', 'copy'],
    ['moveFile', 'move'],
  ] as const)('rejects %s when the native %s rejects', async (methodName, nativeMethodName) => {
    await fileSystem.writeBytes(fileUri, new Uint8Array(1));
    jest.spyOn(File.prototype, nativeMethodName).mockRejectedValue(new Error('ENOSPC'));

    await expect(fileSystem[methodName](fileUri, `${fileUri}.bak`)).rejects.toThrow('ENOSPC');
  });

  it.each([
    ['copyFile', 'copy'],
    ['moveFile', 'move'],
  ] as const)(
    'stops %s before the native %s deletes the target when the source is missing',
    async (methodName, nativeMethodName) => {
      const nativeMethod = jest.spyOn(File.prototype, nativeMethodName);

      await expect(fileSystem[methodName]('file:///missing.jpg', fileUri)).rejects.toThrow(
        'File does not exist: file:///missing.jpg',
      );

      expect(nativeMethod).not.toHaveBeenCalled();
    },
  );
});
