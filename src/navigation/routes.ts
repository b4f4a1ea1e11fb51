import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SamplingInputs } from '../domain/sampling/samplingPlan';

export type HomeTabParamList = {
  Inspections: undefined;
  Calculator: undefined;
};

/** Editors take no parameters: the open form is `state.editor`. */
export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  InspectionDetail: { inspectionId: string };
  InspectionEditor: undefined;
  /** With parameters, the read-only view of a completed inspection's defect. */
  DefectEditor: { inspectionId: string; defectId: string } | undefined;
  /** With parameters, the read-only view of a completed inspection's check. */
  CheckEditor: { inspectionId: string; checkId: string } | undefined;
  CartonCount: { inspectionId: string };
  CartonReplacement: { inspectionId: string; cartonNumber?: number };
  PhotosEditor: undefined;
  RemarksEditor: undefined;
  /** With parameters, the read-only view of a completed inspection's sign-off. */
  SignOff: { inspectionId: string } | undefined;
  Report: { inspectionId: string };
  SamplingTable: SamplingInputs;
  Settings: undefined;
  Backup: { inspectionId: string } | undefined;
  Restore: undefined;
  RecoveredPhotos: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
