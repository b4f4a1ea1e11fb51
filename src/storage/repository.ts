import type * as v from 'valibot';

import type { EditorSnapshot } from '../domain/editor/editorSnapshot';
import type { Inspection } from '../domain/inspection/inspection';
import type { Settings } from '../domain/settings/settings';
import type { KeyValueStorage } from '../services/types';
import {
  INSPECTION_KEY_PREFIX,
  MARKER_KEY,
  parseValue,
  serializeValue,
  SETTINGS_KEY,
  SNAPSHOT_KEY_PREFIX,
  storedInspectionSchema,
  storedSettingsSchema,
  storedSnapshotSchema,
  type StoredInspection,
} from './storedValues';

export interface StoreIndex {
  /** Newest first. */
  inspectionIds: string[];
  /** Newest first. */
  snapshotIds: string[];
  hasSettings: boolean;
  hasMarker: boolean;
}

export interface ReadResult<Value> {
  values: Value[];
  unreadableIds: string[];
}

export interface Repository {
  /** Rejects if the store cannot be read at all. */
  readIndex(): Promise<StoreIndex>;
  readInspections(ids: readonly string[]): Promise<ReadResult<StoredInspection>>;
  readSnapshots(ids: readonly string[]): Promise<ReadResult<EditorSnapshot>>;
  /** Returns null if the settings are absent or unreadable. */
  readSettings(): Promise<Settings | null>;
  writeInspection(inspection: Inspection, closedEditorIds?: readonly string[]): Promise<void>;
  writeSnapshot(snapshot: EditorSnapshot): Promise<void>;
  writeSettings(settings: Settings): Promise<void>;
  writeMarker(): Promise<void>;
  removeInspection(id: string): Promise<void>;
  removeSnapshot(id: string): Promise<void>;
}

/** Ids are UUID v7, so their descending order is newest first. */
function getIds(keys: readonly string[], prefix: string): string[] {
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length))
    .sort()
    .reverse();
}

export function createRepository(storage: KeyValueStorage): Repository {
  /** One unreadable key fails its whole batch, so a failed batch is read again key by key. */
  async function readTexts(keys: readonly string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    try {
      return await storage.getItems(keys);
    } catch {
      if (keys.length === 1) return [null];
      return (await Promise.all(keys.map((key) => readTexts([key])))).flat();
    }
  }

  async function readValues<Value>(
    schema: v.GenericSchema<unknown, Value>,
    prefix: string,
    ids: readonly string[],
  ): Promise<ReadResult<Value>> {
    const texts = await readTexts(ids.map((id) => prefix + id));
    const values = texts.map((text) => parseValue(schema, text));
    return {
      values: values.filter((value) => value !== null),
      unreadableIds: ids.filter((_, index) => values[index] === null),
    };
  }

  return {
    async readIndex() {
      const [keys, [marker]] = await Promise.all([
        storage.getAllKeys(),
        storage.getItems([MARKER_KEY]),
      ]);
      return {
        inspectionIds: getIds(keys, INSPECTION_KEY_PREFIX),
        snapshotIds: getIds(keys, SNAPSHOT_KEY_PREFIX),
        hasSettings: keys.includes(SETTINGS_KEY),
        hasMarker: typeof marker === 'string',
      };
    },
    readInspections: (ids) => readValues(storedInspectionSchema, INSPECTION_KEY_PREFIX, ids),
    async readSnapshots(ids) {
      const result = await readValues(storedSnapshotSchema, SNAPSHOT_KEY_PREFIX, ids);
      return { ...result, values: result.values.map(({ snapshot }) => snapshot) };
    },
    async readSettings() {
      const [text = null] = await readTexts([SETTINGS_KEY]);
      return parseValue(storedSettingsSchema, text)?.settings ?? null;
    },
    writeInspection: (inspection, closedEditorIds = []) =>
      storage.setItem(
        INSPECTION_KEY_PREFIX + inspection.id,
        serializeValue({ inspection, closedEditorIds }),
      ),
    writeSnapshot: (snapshot) =>
      storage.setItem(SNAPSHOT_KEY_PREFIX + snapshot.id, serializeValue({ snapshot })),
    writeSettings: (settings) => storage.setItem(SETTINGS_KEY, serializeValue({ settings })),
    writeMarker: () => storage.setItem(MARKER_KEY, serializeValue({})),
    removeInspection: (id) => storage.removeItem(INSPECTION_KEY_PREFIX + id),
    removeSnapshot: (id) => storage.removeItem(SNAPSHOT_KEY_PREFIX + id),
  };
}
