import * as v from 'valibot';

import { editorSnapshotSchema } from '../domain/editor/editorSnapshot';
import { inspectionSchema } from '../domain/inspection/inspection';
import { idSchema } from '../domain/schemaFields';
import { settingsSchema } from '../domain/settings/settings';

const SCHEMA_VERSION = 1;

export const INSPECTION_KEY_PREFIX = 'inspection:';
export const SNAPSHOT_KEY_PREFIX = 'editorSnapshot:';
export const SETTINGS_KEY = 'settings';

/** Its absence means a fresh install or a lost store; the two cannot be told apart. */
export const MARKER_KEY = 'marker';

const schemaVersion = v.literal(SCHEMA_VERSION);

export const storedInspectionSchema = v.object({
  schemaVersion,
  inspection: inspectionSchema,
  /**
   * Editors that were already saved or discarded, but whose snapshots may still be stored. Without
   * this, a kill between the two writes would reopen a saved form and count its defect twice.
   */
  closedEditorIds: v.array(idSchema),
});
export type StoredInspection = v.InferOutput<typeof storedInspectionSchema>;

export const storedSnapshotSchema = v.object({ schemaVersion, snapshot: editorSnapshotSchema });

export const storedSettingsSchema = v.object({ schemaVersion, settings: settingsSchema });

export function serializeValue(value: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

/** Returns null if `text` is absent, is not JSON, has another version or does not validate. */
export function parseValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: string | null,
): Value | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}
