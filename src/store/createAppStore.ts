import type { Services } from '../services/types';
import type { AppStateStore } from './appState';
import { createDefectActions, type DefectActions } from './defectActions';
import { createEditorActions, type EditorActions } from './editor/editorActions';
import { createFileActions, type FileActions } from './fileActions';
import { createInspectionActions, type InspectionActions } from './inspectionActions';
import { createLifecycleActions, type LifecycleActions } from './lifecycleActions';
import { createReportActions, type ReportActions } from './reportActions';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { createStoreContext } from './storeContext';

export type Actions = DefectActions &
  EditorActions &
  FileActions &
  InspectionActions &
  LifecycleActions &
  ReportActions &
  SettingsActions;

export interface AppStore {
  state: AppStateStore;
  actions: Actions;
}

export function createAppStore(services: Services): AppStore {
  const context = createStoreContext(services);
  return {
    state: context.state,
    actions: {
      ...createDefectActions(context),
      ...createEditorActions(context),
      ...createFileActions(context),
      ...createInspectionActions(context),
      ...createLifecycleActions(context),
      ...createReportActions(context),
      ...createSettingsActions(context),
    },
  };
}
