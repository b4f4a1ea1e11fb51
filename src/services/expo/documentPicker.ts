import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../types';

/** A content URI may not be seekable. One fixed name means that interrupted copies cannot pile up. */
async function copyToCache(contentUri: string): Promise<string> {
  const target = new File(Paths.cache, 'picked-document');
  try {
    // File.copy trusts the reported size, so it copies nothing from a provider that streams.
    await copyAsync({ from: contentUri, to: target.uri });
    return target.uri;
  } catch (error) {
    if (target.exists) target.delete();
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    // On Android the picker copies on the main thread, where a large backup would freeze the app.
    const copyToCacheDirectory = Platform.OS !== 'android';
    // Mail and chat apps label archives inconsistently, so a type filter would hide valid backups.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
    const uri = result.assets?.[0]?.uri;
    if (uri === undefined) return null;
    return copyToCacheDirectory ? uri : copyToCache(uri);
  },
};
