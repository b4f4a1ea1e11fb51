import type { Services } from '../services/types';
import type { AppStateStore } from './appState';
import { createBackupActions, type BackupActions } from './backupActions';
import { createCartonActions, type CartonActions } from './cartonActions';
import { createCheckActions, type CheckActions } from './checkActions';
import { createCsvActions, type CsvActions } from './csvActions';
import { createDefectActions, type DefectActions } from './defectActions';
import { createEditorActions, type EditorActions } from './editor/editorActions';
import { createFileActions, type FileActions } from './fileActions';
import { createGeneralPhotoActions, type GeneralPhotoActions } from './generalPhotoActions';
import { createInspectionActions, type InspectionActions } from './inspectionActions';
import { createInspectionFormActions, type InspectionFormActions } from './inspectionFormActions';
import { createLifecycleActions, type LifecycleActions } from './lifecycleActions';
import { createLogoActions, type LogoActions } from './logoActions';
import { createReportActions, type ReportActions } from './reportActions';
import { createRemarksActions, type RemarksActions } from './remarksActions';
import { createRestoreActions, type RestoreActions } from './restoreActions';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { createSignOffActions, type SignOffActions } from './signOffActions';
import { createStoreContext } from './storeContext';

export type Actions = BackupActions &
  CartonActions &
  CheckActions &
  CsvActions &
  DefectActions &
  EditorActions &
  FileActions &
  GeneralPhotoActions &
  InspectionActions &
  InspectionFormActions &
  LifecycleActions &
  LogoActions &
  ReportActions &
  RemarksActions &
  RestoreActions &
  SettingsActions &
  SignOffActions;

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
      ...createCsvActions(context),
      ...createDefectActions(context),
      ...createEditorActions(context),
      ...createFileActions(context),
      ...createGeneralPhotoActions(context),
      ...createInspectionActions(context),
      ...createInspectionFormActions(context),
      ...createLifecycleActions(context),
      ...createLogoActions(context),
      ...createReportActions(context),
      ...createRemarksActions(context),
      ...createRestoreActions(context),
      ...createSettingsActions(context),
      ...createSignOffActions(context),
    },
  };
}
