import { buildInspection } from '../builders/inspectionBuilders';
import { flushBackgroundWork, launchSeededStore } from './storeHarness';

export const DEFECT_FIELDS = { severity: 'major', description: 'Dent', quantity: 1, notes: '' };

/** Launches a store that holds one draft, and opens a form for a new defect. */
export async function openBlankDefect(inspectionOverrides = {}) {
  const inspection = buildInspection(inspectionOverrides);
  const store = await launchSeededStore([inspection]);
  store.actions.openDefectEditor(inspection.id);
  return store;
}

/** Picks photos for the open form, and waits for the imports that are not deferred. */
export async function addPhoto({ actions }, source = 'camera') {
  await actions.pickEditorPhotos(source);
  await flushBackgroundWork();
}

export function isResizeCall({ method }) {
  return method === 'resizeImage';
}
