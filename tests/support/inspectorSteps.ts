import { fireEvent, screen } from '@testing-library/react-native';

import { buildInspection } from '../builders/inspectionBuilders';
import { findDialog, flushUpdates, renderApp } from './renderApp';

export const MUGS_CARD = /^Stoneware mugs/;
export const CHIP_ROW = /^Chip on rim, /;

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function pressInDialog({ user }, name) {
  await user.press((await findDialog()).getByRole('button', { name }));
  await flushUpdates();
}

/** Launches the app with one stored inspection, and opens its detail screen. */
export async function openMugs(overrides = {}) {
  const app = await renderApp({ inspections: [buildInspection(overrides)] });
  await app.press(MUGS_CARD);
  return app;
}

export async function createInspection({ press }, fields) {
  await press('New inspection');
  for (const [label, text] of Object.entries({ 'Lot size': '1000', ...fields })) {
    await enterText(label, text);
  }
  await press('Save');
  await screen.findByRole('button', { name: 'Add defect' });
}

export async function addPhoto({ press }, source = 'Camera') {
  await press(source);
  await flushUpdates();
}

export async function deletePhoto(app, photoNumber) {
  await app.press(`Photo ${photoNumber}`);
  await app.press('Delete');
  await pressInDialog(app, 'Delete photo');
  if (screen.queryByTestId('photo-viewer')) await app.press('Close');
}

export async function saveForm({ press }) {
  await press('Save');
  await flushUpdates();
}

/** Exports from the detail screen, and returns the HTML that was printed. */
export async function exportReport({ press, device }) {
  await press('Export PDF');
  await screen.findByRole('button', { name: 'Share' });
  return device.printRequests.at(-1).html;
}

export function getStoredInspections({ device }) {
  return [...device.storedValues]
    .filter(([key]) => key.startsWith('inspection:'))
    .map(([, value]) => JSON.parse(value).inspection);
}

export function getStoredDefects(app) {
  return getStoredInspections(app).flatMap(({ defects }) => defects);
}

export async function openMugsSection(name, overrides = {}) {
  const app = await openMugs(overrides);
  await app.press(name, 'tab');
  return app;
}
