import type { PhotoSource } from '../../src/domain/photo/photo';
import type { Printer, Services } from '../../src/services/types';
import { INSPECTION_KEY_PREFIX } from '../../src/storage/storedValues';

/** Returns the services that replace the working ones. */
export type Fault = (services: Services) => Partial<Services>;

export function rejectCall(): Promise<never> {
  return Promise.reject(new Error('The scenario makes this call fail'));
}

export function suspendCall(): Promise<never> {
  return new Promise(() => undefined);
}

export function denyPermission(deniedSource: PhotoSource): Fault {
  const hasPermission = async (source: PhotoSource): Promise<boolean> => source !== deniedSource;
  return ({ imagePicker }) => ({
    imagePicker: { ...imagePicker, hasPermission, requestPermission: hasPermission },
  });
}

export function replacePrinter(printToFile: Printer['printToFile']): Fault {
  return ({ printer }) => ({ printer: { ...printer, printToFile } });
}

export function replaceRecordWrites(writeRecord: () => Promise<void>): Fault {
  return ({ keyValueStorage }) => ({
    keyValueStorage: {
      ...keyValueStorage,
      setItem: (key, value) =>
        key.startsWith(INSPECTION_KEY_PREFIX) ? writeRecord() : keyValueStorage.setItem(key, value),
    },
  });
}

export const reportLowSpace: Fault = ({ fileSystem }) => ({
  fileSystem: { ...fileSystem, getAvailableByteCount: async () => 120_000_000 },
});

export const rejectWrites: Fault = ({ keyValueStorage, fileSystem, printer }) => ({
  keyValueStorage: { ...keyValueStorage, setItem: rejectCall },
  fileSystem: {
    ...fileSystem,
    getAvailableByteCount: async () => 0,
    writeBytes: rejectCall,
    openWriter: rejectCall,
    copyFile: rejectCall,
  },
  imageProcessor: { resizeImage: rejectCall },
  printer: { ...printer, printToFile: rejectCall },
});

export const rejectRecordReads: Fault = ({ keyValueStorage }) => ({
  keyValueStorage: { ...keyValueStorage, getAllKeys: rejectCall, getItems: rejectCall },
});

export const disableSharing: Fault = () => ({
  sharing: { isAvailable: async () => false, shareFile: rejectCall },
});

export const suspendRecordReads: Fault = ({ keyValueStorage }) => ({
  keyValueStorage: { ...keyValueStorage, getAllKeys: suspendCall },
});

export const crashDatePicker: Fault = () => ({
  DatePicker: () => {
    throw new Error('The scenario makes the date picker throw while rendering');
  },
});

export const suspendChecksums: Fault = ({ fileSystem }) => ({
  fileSystem: { ...fileSystem, getMd5: suspendCall },
});
