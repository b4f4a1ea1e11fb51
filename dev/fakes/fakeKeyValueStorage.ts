import type { KeyValueStorage } from '../../src/services/types';
import type { FakeProcess } from './fakeProcess';

/** Android writes a larger value, then cannot read it. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

export function createFakeKeyValueStorage(appProcess: FakeProcess): KeyValueStorage {
  const { device } = appProcess;
  // After a failed write, iOS returns the new value until the process ends.
  const unsavedValues = new Map<string, string>();

  function readValue(key: string): string | null {
    const value = unsavedValues.get(key) ?? device.storedValues.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTE_COUNT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  function getStoredByteCount(key: string): number {
    return Buffer.byteLength(device.storedValues.get(key) ?? '');
  }

  return {
    getAllKeys: () => appProcess.runCall('getAllKeys', '', () => [...device.storedValues.keys()]),
    getItems: (keys) => appProcess.runCall('getItems', keys.join(), () => keys.map(readValue)),
    setItem: (key, value) =>
      appProcess.runCall('setItem', key, () => {
        const byteCount = Buffer.byteLength(value);
        if (device.rejectsStorageWrites || byteCount > device.availableByteCount) {
          unsavedValues.set(key, value);
          throw new Error(`Failed to write the value of ${key}`);
        }
        device.availableByteCount += getStoredByteCount(key) - byteCount;
        device.storedValues.set(key, value);
        unsavedValues.delete(key);
      }),
    removeItem: (key) =>
      appProcess.runCall('removeItem', key, () => {
        if (device.rejectsStorageWrites) throw new Error(`Failed to remove the value of ${key}`);
        device.availableByteCount += getStoredByteCount(key);
        device.storedValues.delete(key);
        unsavedValues.delete(key);
      }),
  };
}
