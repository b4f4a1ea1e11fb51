import type { Services } from '../services/types';
import { createBackupActions, type BackupActions } from './actions/backupActions';
import { createCartonActions, type CartonActions } from './actions/cartonActions';
import { createCheckActions, type CheckActions } from './actions/checkActions';
import { createCompletionActions, type CompletionActions } from './actions/completionActions';
import { createCsvActions, type CsvActions } from './actions/csvActions';
import { createDefectActions, type DefectActions } from './actions/defectActions';
import { createEditorActions, type EditorActions } from './actions/editorActions';
import { createFileActions, type FileActions } from './actions/fileActions';
import { createGeneralPhotoActions, type GeneralPhotoActions } from './actions/generalPhotoActions';
import { createInspectionActions, type InspectionActions } from './actions/inspectionActions';
import { createLifecycleActions, type LifecycleActions } from './actions/lifecycleActions';
import { createLogoActions, type LogoActions } from './actions/logoActions';
import { createRemarksActions, type RemarksActions } from './actions/remarksActions';
import { createReportActions, type ReportActions } from './actions/reportActions';
import { createRestoreActions, type RestoreActions } from './actions/restoreActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import type { AppStateStore } from './appState';
import { createStoreContext } from './storeContext';

export type Actions = BackupActions &
  CartonActions &
  CheckActions &
  CompletionActions &
  CsvActions &
  DefectActions &
  EditorActions &
  FileActions &
  GeneralPhotoActions &
  InspectionActions &
  LifecycleActions &
  LogoActions &
  RemarksActions &
  ReportActions &
  RestoreActions &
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
      ...createBackupActions(context),
      ...createCartonActions(context),
      ...createCheckActions(context),
      ...createCompletionActions(context),
      ...createCsvActions(context),
      ...createDefectActions(context),
      ...createEditorActions(context),
      ...createFileActions(context),
      ...createGeneralPhotoActions(context),
      ...createInspectionActions(context),
      ...createLifecycleActions(context),
      ...createLogoActions(context),
      ...createRemarksActions(context),
      ...createReportActions(context),
      ...createRestoreActions(context),
      ...createSettingsActions(context),
    },
  };
}
