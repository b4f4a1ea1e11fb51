import type { StoreApi } from 'zustand/vanilla';

import type { EditorSnapshot } from '../domain/editor/editorSnapshot';
import type { Inspection } from '../domain/inspection/inspection';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import type { EditorSession } from './editor/editorSession';

export interface AppState {
  /** While 'partial', the newest inspections are shown and can be saved; the rest are loading. */
  loadStatus: 'loading' | 'partial' | 'complete' | 'failed';
  /** True while the orphan sweep runs, which starts when `loadStatus` becomes 'complete'. */
  isSweeping: boolean;
  /** In list order. */
  inspections: readonly Inspection[];
  settings: Settings;
  /** The open form. */
  editor: EditorSession | null;
  /** Forms that a kill or a crash interrupted and that are not open, newest first. */
  unfinishedEditors: readonly EditorSnapshot[];
  /** Stored values that did not load. They are never overwritten. */
  unreadableInspectionIds: readonly string[];
  unreadableSnapshotCount: number;
  hasUnreadableSettings: boolean;
  /** True while a change exists only in memory. */
  hasFailedWrites: boolean;
  isLowOnSpace: boolean;
  recoveredFileNames: readonly string[];
}

export type AppStateStore = StoreApi<AppState>;

export const INITIAL_STATE: AppState = {
  loadStatus: 'loading',
  isSweeping: false,
  inspections: [],
  settings: DEFAULT_SETTINGS,
  editor: null,
  unfinishedEditors: [],
  unreadableInspectionIds: [],
  unreadableSnapshotCount: 0,
  hasUnreadableSettings: false,
  hasFailedWrites: false,
  isLowOnSpace: false,
  recoveredFileNames: [],
};

export function findInspection(state: AppState, inspectionId: string): Inspection | undefined {
  return state.inspections.find(({ id }) => id === inspectionId);
}

export function findUnfinishedEditor(
  state: AppState,
  editorId: string,
): EditorSnapshot | undefined {
  return state.unfinishedEditors.find(({ id }) => id === editorId);
}

/** Returns the photo files that the open form and the unfinished forms hold. */
export function getEditorFilePaths({ editor, unfinishedEditors }: AppState): string[] {
  return [
    ...(editor?.heldFilePaths ?? []),
    ...unfinishedEditors.flatMap(({ photos }) => photos.map(({ filePath }) => filePath)),
  ];
}
