import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker');
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));

const CONTENT_URI = 'content://drive/document/1';

function stubPickedFile(os, uri) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'backup.tar', lastModified: 0 }],
  });
}

afterEach(() => jest.restoreAllMocks());

describe('documentPicker.pickFile', () => {
  it('returns the copy that the picker makes of a file of any type on iOS', async () => {
    stubPickedFile('ios', 'file:///cache/1.tar');

    expect(await documentPicker.pickFile()).toBe('file:///cache/1.tar');
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('copies the file to the cache itself on Android', async () => {
    stubPickedFile('android', CONTENT_URI);

    const uri = await documentPicker.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
    expect(uri).toBe(`${Paths.cache.uri}picked-document`);
    expect(copyAsync).toHaveBeenLastCalledWith({ from: CONTENT_URI, to: uri });
  });

  it('deletes a partial copy on Android', async () => {
    stubPickedFile('android', CONTENT_URI);
    jest.mocked(copyAsync).mockImplementationOnce(async ({ to }) => {
      new File(to).create();
      throw new Error('ENOSPC');
    });

    await expect(documentPicker.pickFile()).rejects.toThrow('ENOSPC');
    expect(new File(Paths.cache, 'picked-document').exists).toBe(false);
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickFile()).toBeNull();
  });

  it('rejects when the file cannot be copied', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('ENOSPC'));

    await expect(documentPicker.pickFile()).rejects.toThrow('ENOSPC');
  });
});
