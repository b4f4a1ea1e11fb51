import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../types';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // Mail and chat apps label archives inconsistently, so a type filter would hide valid backups.
    // The copy is needed because an Android content URI may not be seekable.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return result.assets?.[0]?.uri ?? null;
  },
};
