import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing');

describe('sharing', () => {
  it.each([true, false])('reports availability %p when the library does', async (isAvailable) => {
    jest.mocked(isAvailableAsync).mockResolvedValue(isAvailable);

    expect(await sharing.isAvailable()).toBe(isAvailable);
  });

  it('shares the file with its MIME type', async () => {
    await sharing.shareFile('file:///Mugs%20r2.pdf', 'application/pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///Mugs%20r2.pdf', {
      mimeType: 'application/pdf',
    });
  });

  it('rejects when the share sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));

    await expect(sharing.shareFile('file:///a.csv', 'text/csv')).rejects.toThrow('Failed to share');
  });
});
