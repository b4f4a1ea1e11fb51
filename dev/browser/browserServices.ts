import { clear, createStore } from 'idb-keyval';

import packageJson from '../../package.json';
import type { Services } from '../../src/services/types';
import { BlobStore } from './blobStore';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserPrinter, createBrowserSharing } from './browserDocumentServices';
import { createBrowserFileSystem } from './browserFileSystem';
import { BrowserHtmlView } from './BrowserHtmlView';
import { createBrowserImageProcessor } from './browserImageProcessor';
import { createBrowserKeyValueStorage } from './browserKeyValueStorage';
import { createBrowserDocumentPicker, createBrowserImagePicker } from './browserPickers';
import type { PreviewOptions } from './previewOptions';
import { splashScreen } from './splashScreen';

export interface BrowserServices extends Services {
  blobStore: BlobStore;
  deleteAllData(): Promise<void>;
}

export function createBrowserServices({ scenario, now }: PreviewOptions): BrowserServices {
  // Each scenario has its own databases, so that opening one never erases what a user entered.
  const databaseName = scenario ? `lotmark-scenario-${scenario}` : 'lotmark';
  const recordStore = createStore(`${databaseName}-records`, 'records');
  const fileStore = createStore(`${databaseName}-files`, 'files');
  const blobStore = new BlobStore(fileStore);
  const clockOffsetMs = now ? now.getTime() - Date.now() : 0;

  return {
    blobStore,
    async deleteAllData() {
      await Promise.all([clear(recordStore), clear(fileStore)]);
    },
    appVersion: packageJson.version,
    keyValueStorage: createBrowserKeyValueStorage(recordStore),
    fileSystem: createBrowserFileSystem(blobStore),
    imagePicker: createBrowserImagePicker(blobStore),
    imageProcessor: createBrowserImageProcessor(blobStore),
    printer: createBrowserPrinter(blobStore),
    sharing: createBrowserSharing(blobStore),
    documentPicker: createBrowserDocumentPicker(blobStore),
    systemSettings: {
      openAppSettings: async () => alert('On a phone, this opens Lotmark’s page in Settings.'),
    },
    haptics: { playEffect: () => undefined },
    clock: { getNow: () => new Date(Date.now() + clockOffsetMs) },
    splashScreen,
    DatePicker: BrowserDatePicker,
    HtmlView: BrowserHtmlView,
  };
}
