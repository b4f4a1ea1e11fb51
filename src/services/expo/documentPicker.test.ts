import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker');

describe('documentPicker.pickFile', () => {
  it('returns the cached copy of a file of any type', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/1.tar', name: 'backup.tar', lastModified: 0 }],
    });

    expect(await documentPicker.pickFile()).toBe('file:///cache/1.tar');
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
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
