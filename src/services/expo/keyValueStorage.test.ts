import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

describe.each([
  ['fake', () => createFakeServices().keyValueStorage],
  ['Expo adapter', () => keyValueStorage],
])('KeyValueStorage contract: %s', (_name, createStorage) => {
  it('lists no keys when nothing is stored', async () => {
    expect(await createStorage().getAllKeys()).toEqual([]);
  });

  it('returns values in the order of keys, with null for a missing key', async () => {
    const storage = createStorage();
    await storage.setItem('a', 'Société 宁波');
    await storage.setItem('b', '{"count":2}');

    expect(await storage.getItems(['b', 'c', 'a'])).toEqual(['{"count":2}', null, 'Société 宁波']);
  });

  it('returns no values when keys is empty', async () => {
    expect(await createStorage().getItems([])).toEqual([]);
  });

  it('keeps one key with the last value when a key is written twice', async () => {
    const storage = createStorage();
    await storage.setItem('a', 'first');
    await storage.setItem('a', 'second');

    expect(await storage.getAllKeys()).toEqual(['a']);
    expect(await storage.getItems(['a'])).toEqual(['second']);
  });

  it('removes only the given key', async () => {
    const storage = createStorage();
    await storage.setItem('a', '1');
    await storage.setItem('b', '2');

    await storage.removeItem('a');

    expect(await storage.getAllKeys()).toEqual(['b']);
  });

  it('resolves when the key to remove is missing', async () => {
    await expect(createStorage().removeItem('a')).resolves.toBeFalsy();
  });
});

describe('keyValueStorage', () => {
  it('returns null when the native module leaves a key out', async () => {
    jest.mocked(AsyncStorage.multiGet).mockResolvedValueOnce([['a', undefined as never]]);

    expect(await keyValueStorage.getItems(['a'])).toStrictEqual([null]);
  });

  it.each([
    ['getAllKeys', () => keyValueStorage.getAllKeys()],
    ['multiGet', () => keyValueStorage.getItems(['a'])],
    ['setItem', () => keyValueStorage.setItem('a', '1')],
    ['removeItem', () => keyValueStorage.removeItem('a')],
  ] as const)('rejects when %s rejects', async (methodName, callAdapter) => {
    jest.mocked(AsyncStorage[methodName]).mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(callAdapter()).rejects.toThrow('disk I/O error');
  });
});
