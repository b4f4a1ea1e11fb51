import * as ExpoImagePicker from 'expo-image-picker';

import { fileSystem } from './fileSystem';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker');
jest.mock('./fileSystem', () => ({
  fileSystem: require('../../../dev/fakes/fakeServices').createFakeServices().fileSystem,
}));

const library = jest.mocked(ExpoImagePicker);

function createResult(...uris: string[]): ExpoImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 4000, height: 3000 })) };
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => fileSystem.deleteDirectory(fileSystem.cacheDirectoryUri));

describe.each([
  ['requestPermission', 'camera', 'requestCameraPermissionsAsync'],
  ['requestPermission', 'gallery', 'requestMediaLibraryPermissionsAsync'],
  ['hasPermission', 'camera', 'getCameraPermissionsAsync'],
  ['hasPermission', 'gallery', 'getMediaLibraryPermissionsAsync'],
] as const)('imagePicker.%s for the %s', (methodName, source, libraryFunctionName) => {
  it.each([true, false])(`returns %p when ${libraryFunctionName} does`, async (granted) => {
    library[libraryFunctionName].mockResolvedValue({ granted } as never);

    expect(await imagePicker[methodName](source)).toBe(granted);
  });
});

describe('imagePicker.pickImages', () => {
  it('asks the camera for one uncompressed still image', async () => {
    library.launchCameraAsync.mockResolvedValue(createResult('file:///a.jpg'));

    expect(await imagePicker.pickImages('camera', 10)).toEqual(['file:///a.jpg']);
    expect(library.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  });

  it('asks the gallery for up to selectionLimit images in the order of selection', async () => {
    library.launchImageLibraryAsync.mockResolvedValue(createResult('file:///b', 'file:///a'));

    expect(await imagePicker.pickImages('gallery', 7)).toEqual(['file:///b', 'file:///a']);
    expect(library.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 7,
    });
  });

  it('opens a single-selection gallery when selectionLimit is 1', async () => {
    library.launchImageLibraryAsync.mockResolvedValue(createResult('file:///a.jpg'));

    await imagePicker.pickImages('gallery', 1);

    expect(library.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: false, orderedSelection: false }),
    );
  });

  it('opens the camera when the cache cannot be written', async () => {
    jest.spyOn(fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    library.launchCameraAsync.mockResolvedValue(createResult('file:///a.jpg'));

    expect(await imagePicker.pickImages('camera', 1)).toEqual(['file:///a.jpg']);
    jest.restoreAllMocks();
  });

  it('rejects when selectionLimit is 0', async () => {
    await expect(imagePicker.pickImages('gallery', 0)).rejects.toThrow(
      'selectionLimit must be at least 1, received 0',
    );
  });

  it('returns no images when the user cancels', async () => {
    library.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker.pickImages('camera', 1)).toEqual([]);
  });

  it('rejects when a selected image cannot be read', async () => {
    library.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

    await expect(imagePicker.pickImages('gallery', 2)).rejects.toThrow('Failed to read');
  });
});

describe('imagePicker.getPendingImages', () => {
  it('returns the images of a picker that outlived the process', async () => {
    library.getPendingResultAsync.mockResolvedValue(createResult('file:///a.jpg'));

    expect(await imagePicker.getPendingImages()).toEqual(['file:///a.jpg']);
  });

  it('returns no images when no result is pending', async () => {
    library.getPendingResultAsync.mockResolvedValue(null);

    expect(await imagePicker.getPendingImages()).toEqual([]);
  });

  it('rejects when the pending result is an error', async () => {
    library.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'No file' });

    await expect(imagePicker.getPendingImages()).rejects.toThrow(
      'The pending picker result failed with ERR_READ: No file',
    );
  });
});

describe('imagePicker.getPendingImages after a kill with the camera open', () => {
  function writePickerFile(fileName: string, byteCount: number) {
    const uri = `file:///container/Caches/ImagePicker/${fileName}`;
    return fileSystem.writeBytes(uri, new Uint8Array(byteCount));
  }

  /** Resolves once the camera is open. Its result never arrives. */
  function openCamera() {
    return new Promise<void>((resolve) => {
      library.launchCameraAsync.mockImplementation(() => {
        resolve();
        return new Promise(() => undefined);
      });
      void imagePicker.pickImages('camera', 1);
    });
  }

  it('returns the new photo without those that were picked earlier', async () => {
    await writePickerFile('earlier.jpg', 900);
    await openCamera();
    await writePickerFile('new.jpg', 500);

    expect(await imagePicker.getPendingImages()).toEqual([
      'file:///container/Caches/ImagePicker/new.jpg',
    ]);
  });

  it('returns the whole photo when a partial copy exists', async () => {
    await openCamera();
    await writePickerFile('copy.jpg', 200);
    await writePickerFile('whole.jpg', 500);

    expect(await imagePicker.getPendingImages()).toEqual([
      'file:///container/Caches/ImagePicker/whole.jpg',
    ]);
  });

  it('returns no images on the second call', async () => {
    await openCamera();
    await writePickerFile('new.jpg', 500);
    await imagePicker.getPendingImages();

    expect(await imagePicker.getPendingImages()).toEqual([]);
  });

  it('returns no images when the camera was cancelled', async () => {
    await openCamera();
    await writePickerFile('new.jpg', 0);

    expect(await imagePicker.getPendingImages()).toEqual([]);
  });

  it('returns no images when the camera returned its photo before the kill', async () => {
    library.launchCameraAsync.mockImplementation(async () => {
      await writePickerFile('new.jpg', 500);
      return createResult('file:///container/Caches/ImagePicker/new.jpg');
    });
    await imagePicker.pickImages('camera', 1);

    expect(await imagePicker.getPendingImages()).toEqual([]);
  });
});
