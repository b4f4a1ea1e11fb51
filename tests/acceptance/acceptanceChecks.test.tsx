import { screen, within } from '@testing-library/react-native';

import { buildDefect, buildPhoto } from '../builders/inspectionBuilders';
import { getPhotoFilePaths } from '../support/deviceFiles';
import {
  addPhoto,
  CHIP_ROW,
  createInspection,
  enterText,
  exportReport,
  getStoredDefects,
  openMugs,
  pressInDialog,
  saveForm,
} from '../support/inspectorSteps';
import { flushUpdates, renderApp } from '../support/renderApp';
import { getHtmlText } from '../support/reportText';

async function calculatePlan(lotSize, aql) {
  const { press } = await renderApp();
  await press('Calculator', 'tab');
  await enterText('Lot size', lotSize);
  await press('II', 'radio');
  await press(/^AQL, /);
  await press(aql, 'radio');
}

const countImages = (html) => html.split('data:image/jpeg;base64,').length - 1;

afterEach(() => jest.restoreAllMocks());

it('1. shows an empty list with New inspection and no sign-in on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New inspection' })).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|log in|password/i)).toBeNull();
});

it('2. gives J, n 80, Ac 5 and Re 6 for lot 1000, level II and AQL 2.5', async () => {
  await calculatePlan('1000', '2.5');

  expect(screen.getByText('Code letter J')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sample size (n): 80 of 1,000 units')).toBeOnTheScreen();
  expect(screen.getByLabelText('Accept (Ac): 5 or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reject (Re): 6 or more')).toBeOnTheScreen();
});

it('3. redirects and inspects 100% with n 5 for lot 5, level II and AQL 0.10', async () => {
  await calculatePlan('5', '0.10');

  expect(screen.getByText(/arrow leads to letter K/)).toBeOnTheScreen();
  expect(screen.getByText('Inspect 100%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sample size (n): 5 of 5 units')).toBeOnTheScreen();
});

it('4. creates an inspection, adds a photographed defect and exports without a network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const app = await renderApp();

  await createInspection(app, { Title: 'Stoneware mugs' });
  await app.press('Add defect');
  await addPhoto(app, 'Camera');
  await app.press('Major', 'radio');
  await enterText('Description', 'Chip on rim');
  await saveForm(app);
  const html = await exportReport(app);

  expect(getHtmlText(html)).toContain('1. Chip on rim');
  expect(countImages(html)).toBe(1);
  expect(app.device.listFilePaths()).toEqual([
    expect.stringMatching(/^photos\/.+\.jpg$/),
    expect.stringMatching(/^reports\/.+\.pdf$/),
  ]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('5. selects no severity on a new defect', async () => {
  const { press } = await openMugs();

  await press('Add defect');

  for (const name of ['Critical', 'Major', 'Minor']) {
    expect(screen.getByRole('radio', { name })).not.toBeChecked();
  }
});

it('6. updates the same defect, with its 2 photos, when major is changed to minor', async () => {
  const defect = buildDefect({ severity: 'major', photos: [buildPhoto(), buildPhoto()] });
  const app = await openMugs({ defects: [defect] });

  await app.press(CHIP_ROW);
  await app.press('Minor', 'radio');
  await saveForm(app);

  expect(screen.getByRole('button', { name: CHIP_ROW })).toHaveAccessibleName(
    'Chip on rim, Minor, quantity 1, 2 photos',
  );
  expect(screen.getByLabelText(/^Major: 0 found/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Minor: 1 found/)).toBeOnTheScreen();
  expect(getStoredDefects(app)).toMatchObject([{ id: defect.id, photos: defect.photos }]);
  expect(getPhotoFilePaths(app)).toHaveLength(2);
});

it('7. deletes the 3 photo files with their defect', async () => {
  const photos = [buildPhoto(), buildPhoto(), buildPhoto()];
  const app = await openMugs({ defects: [buildDefect({ photos })] });
  expect(getPhotoFilePaths(app)).toHaveLength(3);

  await app.press(CHIP_ROW);
  await app.press('Delete defect');
  await pressInDialog(app, 'Delete');

  expect(getPhotoFilePaths(app)).toEqual([]);
});

it('8. shows Reject when major quantities total 6 against Ac 5 and Re 6', async () => {
  const app = await openMugs();

  for (const [description, quantity] of [
    ['Chip on rim', '4'],
    ['Crack in body', '2'],
  ]) {
    await app.press('Add defect');
    await app.press('Major', 'radio');
    await enterText('Description', description);
    await enterText('Quantity', quantity);
    await saveForm(app);
  }

  const verdict = within(screen.getByTestId('verdict'));
  expect(verdict.getByText('Reject')).toBeOnTheScreen();
  expect(verdict.getByText('6 major found; the limit is 5')).toBeOnTheScreen();
});

it('9. blocks Mark complete while a defect is unclassified', async () => {
  const app = await openMugs({ defects: [buildDefect({ severity: null })] });

  await app.press('Mark complete');

  expect(screen.getByText('Classify all defects first')).toBeOnTheScreen();
  await pressInDialog(app, 'OK');
  expect(within(screen.getByTestId('verdict')).getByText('Pending')).toBeOnTheScreen();
});

it('10. shares a PDF with the plan, counts, verdict and photos of a completed inspection', async () => {
  const defect = buildDefect({ quantity: 3, photos: [buildPhoto(), buildPhoto()] });
  const app = await openMugs({ status: 'completed', defects: [defect] });

  const html = await exportReport(app);
  await app.press('Share');
  await flushUpdates();

  expect(getHtmlText(html)).toContain('Major 2.5 80 5 6 3');
  expect(getHtmlText(html)).toContain('ACCEPT');
  expect(countImages(html)).toBe(2);
  expect(app.device.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

it('11. shows the settings message and still imports from Gallery when the camera is denied', async () => {
  const app = await openMugs();
  app.device.permissions.camera = false;
  await app.press('Add defect');

  await addPhoto(app, 'Camera');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  await addPhoto(app, 'Gallery');

  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});
