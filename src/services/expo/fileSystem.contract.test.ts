import { createFakeServices } from '../../../dev/fakes/fakeServices';
import type { FileSystem } from '../types';
import { fileSystem as expoFileSystem } from './fileSystem';

// jest-expo backs the File and Directory classes with memory but only stubs the legacy API.
jest.mock('expo-file-system/legacy', () => {
  const { Directory, File, Paths } = require('expo-file-system');
  return {
    readDirectoryAsync: async (uri: string) =>
      new Directory(uri).list().map(({ name }: { name: string }) => name),
    getInfoAsync: async (uri: string, options?: { md5: boolean }) =>
      Paths.info(uri).isDirectory ? new Directory(uri).info() : new File(uri).info(options),
  };
});

describe.each([
  ['fake', () => createFakeServices().fileSystem],
  ['Expo adapter', () => expoFileSystem],
])('FileSystem contract: %s', (_name, createFileSystem) => {
  let fileSystem: FileSystem;
  let directoryUri: string;
  let fileUri: string;
  let nestedFileUri: string;

  beforeEach(() => {
    fileSystem = createFileSystem();
    directoryUri = `${fileSystem.documentDirectoryUri}photos/`;
    fileUri = `${directoryUri}a.jpg`;
    nestedFileUri = `${directoryUri}2027/01/b.jpg`;
  });

  afterEach(() => fileSystem.deleteDirectory(directoryUri));

  function writeFile(uri: string, byteValues: number[]) {
    return fileSystem.writeBytes(uri, new Uint8Array(byteValues));
  }

  async function readFile(uri: string) {
    return Array.from(await fileSystem.readBytes(uri));
  }

  it('ends both directory URIs in a slash', () => {
    expect(fileSystem.documentDirectoryUri).toMatch(/^file:\/\/\/.+[^/]\/$/);
    expect(fileSystem.cacheDirectoryUri).toMatch(/^file:\/\/\/.+[^/]\/$/);
  });

  it('creates parent directories when it writes a file', async () => {
    await writeFile(nestedFileUri, [1, 2, 3]);

    expect(await readFile(nestedFileUri)).toEqual([1, 2, 3]);
  });

  it('replaces the whole file when the new content is shorter', async () => {
    await writeFile(fileUri, [1, 2, 3]);
    await writeFile(fileUri, [9]);

    expect(await readFile(fileUri)).toEqual([9]);
  });

  it('returns the size of a file', async () => {
    await writeFile(fileUri, [255, 216, 255]);

    expect(await fileSystem.getFileSize(fileUri)).toBe(3);
  });

  it('returns the base64 text of a file', async () => {
    await writeFile(fileUri, [255, 216, 255]);

    expect(await fileSystem.readBase64(fileUri)).toBe('/9j/');
  });

  it('returns a lowercase hexadecimal MD5 digest', async () => {
    await writeFile(fileUri, [1]);

    expect(await fileSystem.getMd5(fileUri)).toMatch(/^[0-9a-f]{32}$/);
  });

  it.each(['宁波 Đồng Nai r2.pdf', '100% #1?.pdf', 'a%20b.pdf', "Men's [A] ^|.pdf"])(
    'lists the name unchanged when a file is named %s',
    async (fileName) => {
      await writeFile(fileSystem.getFileUri(directoryUri, fileName), [1]);

      expect(await fileSystem.listFileNames(directoryUri)).toEqual([fileName]);
    },
  );

  it('lists a subdirectory by name, without its files', async () => {
    await writeFile(fileUri, [1]);
    await writeFile(nestedFileUri, [1]);

    expect((await fileSystem.listFileNames(directoryUri)).sort()).toEqual(['2027', 'a.jpg']);
  });

  it('includes subdirectories in the size of a directory', async () => {
    await writeFile(fileUri, [1]);
    await writeFile(nestedFileUri, [1, 2]);

    expect(await fileSystem.getDirectorySize(directoryUri)).toBe(3);
  });

  it('returns no names and no size when the directory is missing', async () => {
    expect(await fileSystem.listFileNames(directoryUri)).toEqual([]);
    expect(await fileSystem.getDirectorySize(directoryUri)).toBe(0);
  });

  it.each(['readBytes', 'readBase64', 'getFileSize', 'getMd5', 'openReader'] as const)(
    'rejects %s when the file is missing',
    async (methodName) => {
      await expect(fileSystem[methodName](fileUri)).rejects.toThrow();
    },
  );

  it('reads a file in chunks and returns an empty chunk at its end', async () => {
    await writeFile(fileUri, [1, 2, 3]);
    const reader = await fileSystem.openReader(fileUri);

    const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)];
    reader.close();

    expect(chunks.map((chunk) => Array.from(chunk))).toEqual([[1, 2], [3], []]);
  });

  it('replaces a file with the chunks of a writer', async () => {
    await writeFile(fileUri, [9, 9, 9, 9, 9]);
    const writer = await fileSystem.openWriter(fileUri);

    await writer.write(new Uint8Array([1, 2]));
    await writer.write(new Uint8Array([3]));
    await writer.close();

    expect(await readFile(fileUri)).toEqual([1, 2, 3]);
  });

  it.each([
    ['copyFile', true],
    ['moveFile', false],
  ] as const)('creates the directories of the target in %s', async (methodName, keepsSource) => {
    await writeFile(fileUri, [1]);

    await fileSystem[methodName](fileUri, nestedFileUri);

    expect(await readFile(nestedFileUri)).toEqual([1]);
    expect(await fileSystem.hasFile(fileUri)).toBe(keepsSource);
  });

  it.each(['copyFile', 'moveFile'] as const)('replaces the target in %s', async (methodName) => {
    await writeFile(fileUri, [1]);
    await writeFile(nestedFileUri, [2, 2]);

    await fileSystem[methodName](fileUri, nestedFileUri);

    expect(await readFile(nestedFileUri)).toEqual([1]);
  });

  it.each(['copyFile', 'moveFile'] as const)(
    'rejects %s and keeps the target when the source is missing',
    async (methodName) => {
      await writeFile(nestedFileUri, [2]);

      await expect(fileSystem[methodName](fileUri, nestedFileUri)).rejects.toThrow();

      expect(await readFile(nestedFileUri)).toEqual([2]);
    },
  );

  it('resolves when a file is deleted twice', async () => {
    await writeFile(fileUri, [1]);

    await fileSystem.deleteFile(fileUri);
    await fileSystem.deleteFile(fileUri);

    expect(await fileSystem.hasFile(fileUri)).toBe(false);
  });

  it('deletes the nested files of a directory', async () => {
    await writeFile(nestedFileUri, [1]);

    await fileSystem.deleteDirectory(directoryUri);

    expect(await fileSystem.hasFile(nestedFileUri)).toBe(false);
  });

  it('resolves when the directory to delete is missing', async () => {
    await expect(fileSystem.deleteDirectory(directoryUri)).resolves.toBeUndefined();
  });
});
