import { isCausedByFullDisk } from '../../storage/diskSpace';
import { createLogo } from '../../storage/logoImage';
import { discardPickedFile } from '../../storage/temporaryFiles';
import type { PhotoProblem } from '../editor/editorSession';
import type { StoreContext } from '../storeContext';
import { updateSettings } from './settingsActions';

export type LogoProblem = Exclude<PhotoProblem, 'cameraDenied' | 'limitExceeded'>;

export interface LogoActions {
  /** Replaces `settings.logo` with an image from the gallery. Resolves to null on success or cancel. */
  pickLogo(): Promise<LogoProblem | null>;
}

export function createLogoActions(context: StoreContext): LogoActions {
  const { services } = context;
  const { fileSystem, imagePicker } = services;

  async function importLogo(uri: string): Promise<LogoProblem | null> {
    try {
      await updateSettings(context, { logo: await createLogo(services, uri) });
      return null;
    } catch (error) {
      return (await isCausedByFullDisk(fileSystem, error)) ? 'storageFull' : 'unreadable';
    } finally {
      await discardPickedFile(fileSystem, uri);
    }
  }

  return {
    async pickLogo() {
      try {
        if (!(await imagePicker.requestPermission('gallery'))) return 'libraryDenied';
        const [uri] = await imagePicker.pickImages('gallery', 1);
        return uri === undefined ? null : await importLogo(uri);
      } catch {
        return 'pickerFailed';
      }
    },
  };
}
