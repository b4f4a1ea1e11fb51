import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { Sharing } from '../types';

export const sharing: Sharing = {
  isAvailable: () => isAvailableAsync(),
  // Android reads mimeType. iOS takes the type from the file name's extension.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
