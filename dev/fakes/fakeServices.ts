import type { Services } from '../../src/services/types';
import { FakeDatePicker, FakeHtmlView } from './fakeComponents';
import { FakeDevice } from './fakeDevice';
import {
  createFakeDocumentPicker,
  createFakePrinter,
  createFakeSharing,
} from './fakeDocumentServices';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeImagePicker, createFakeImageProcessor } from './fakeImageServices';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { FakeProcess } from './fakeProcess';

export interface FakeServices extends Services {
  device: FakeDevice;
  /** Ends this process: its later calls never settle and never change `device`. */
  kill(): void;
  /** Resolves on `kill`. Race it against an action that a kill may interrupt. */
  killed: Promise<void>;
  /** Kills this process and returns the services of a new one on the same device. */
  relaunch(): FakeServices;
}

export function createFakeServices(device = new FakeDevice()): FakeServices {
  const appProcess = new FakeProcess(device);
  return {
    device,
    kill: () => appProcess.kill(),
    killed: appProcess.killed,
    relaunch() {
      appProcess.kill();
      return createFakeServices(device);
    },
    appVersion: '1.0.0',
    keyValueStorage: createFakeKeyValueStorage(appProcess),
    fileSystem: createFakeFileSystem(appProcess),
    imagePicker: createFakeImagePicker(appProcess),
    imageProcessor: createFakeImageProcessor(appProcess),
    printer: createFakePrinter(appProcess),
    sharing: createFakeSharing(appProcess),
    documentPicker: createFakeDocumentPicker(appProcess),
    systemSettings: {
      openAppSettings: () =>
        appProcess.runOperation(() => {
          device.appSettingsOpenCount += 1;
        }),
    },
    haptics: {
      playEffect(effect) {
        if (!appProcess.isKilled) device.hapticEffects.push(effect);
      },
    },
    clock: { getNow: () => new Date(device.now) },
    splashScreen: { hide: () => undefined },
    DatePicker: FakeDatePicker,
    HtmlView: FakeHtmlView,
  };
}
