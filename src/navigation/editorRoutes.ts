import type { InitialState } from '@react-navigation/native';

import { findInspection, type AppState } from '../store/appState';

export const EDITOR_ROUTE_NAMES = {
  inspection: 'InspectionEditor',
  defect: 'DefectEditor',
  check: 'CheckEditor',
  photos: 'PhotosEditor',
  remarks: 'RemarksEditor',
  signOff: 'SignOff',
} as const;

/** Returns the stack that shows the open editor above its inspection, if an editor is open. */
export function getEditorNavigationState(state: AppState): InitialState | undefined {
  if (!state.editor) return undefined;
  const { inspectionId, form } = state.editor;
  const detailRoutes = findInspection(state, inspectionId)
    ? [{ name: 'InspectionDetail', params: { inspectionId } }]
    : [];
  return { routes: [{ name: 'Home' }, ...detailRoutes, { name: EDITOR_ROUTE_NAMES[form.kind] }] };
}
