import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeImage } from '../../dev/fakes/fakeImage';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { buildDefect, buildInspection, buildPhoto } from '../builders/inspectionBuilders';
import { getPhotoFilePaths } from '../support/deviceFiles';
import {
  addPhoto,
  CHIP_ROW,
  createInspection,
  enterText,
  getStoredDefects,
  getStoredInspections,
  openMugs,
  pressInDialog,
  saveForm,
} from '../support/inspectorSteps';
import { changeAppState, flushUpdates, renderApp } from '../support/renderApp';
import { seedDevice } from '../support/seedDevice';

async function startDefect(overrides = {}) {
  const app = await openMugs(overrides);
  await app.press('Add defect');
  await enterText('Description', 'Dent');
  await app.press('Major', 'radio');
  return app;
}

describe('form recovery', () => {
  it('returns to the form with its text, severity and photos after a kill in the camera', async () => {
    const app = await startDefect();
    await addPhoto(app);
    await addPhoto(app);
    app.device.pickerResults.push({ pending: [] });
    await addPhoto(app);

    await app.relaunch();

    expect(screen.getByText('Your unsaved work is back')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dent');
    expect(screen.getByRole('radio', { name: 'Major' })).toBeChecked();
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
    expect(getPhotoFilePaths(app)).toHaveLength(2);
  });

  it('adds a pending camera result to the same form once, over two launches', async () => {
    const app = await startDefect();
    app.device.pickerResults.push({ pending: [createFakeImage()] });
    await addPhoto(app);

    await app.relaunch();
    await app.relaunch();
    await saveForm(app);

    expect(getStoredDefects(app)).toMatchObject([{ description: 'Dent', photos: [{}] }]);
  });

  it('recovers text that was typed just before the app went to the background', async () => {
    const app = await startDefect();
    await enterText('Notes', 'Carton 17');

    await changeAppState('background');
    await app.relaunch();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Carton 17');
  });

  it('opens an unfinished defect instead of completing without it', async () => {
    const app = await startDefect();
    const stopFailing = app.device.failCalls(
      ({ method, target }) => method === 'setItem' && target.startsWith('inspection:'),
    );
    await saveForm(app);
    await app.press('Edit header');
    await saveForm(app);
    stopFailing();
    await app.relaunch();
    await saveForm(app);

    await app.press('Mark complete');
    await pressInDialog(app, 'Open the form');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dent');
  });

  it('recovers a new inspection that was never saved', async () => {
    const app = await renderApp();
    await app.press('New inspection');
    await enterText('Title', 'Bamboo trays');

    await changeAppState('background');
    await app.relaunch();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bamboo trays');
  });
});

describe('failed loads', () => {
  it('opens the other 2 inspections and touches nothing when one is invalid JSON', async () => {
    const photo = buildPhoto();
    const damaged = buildInspection({ title: 'Damaged', generalPhotos: [photo] });
    const others = [buildInspection({ title: 'Trays' }), buildInspection({ title: 'Lamps' })];
    const services = createFakeServices();
    await seedDevice(services, { inspections: [damaged, ...others] });
    services.device.storedValues.set(`inspection:${damaged.id}`, '{"schemaVersion":1,');

    const app = await renderApp({ services });

    expect(screen.getAllByRole('button', { name: /^(Trays|Lamps)/ })).toHaveLength(2);
    expect(screen.getByText('1 inspection could not be read')).toBeOnTheScreen();
    expect(getPhotoFilePaths(app)).toEqual([photo.filePath]);
    expect(app.device.storedValues.get(`inspection:${damaged.id}`)).toBe('{"schemaVersion":1,');
  });

  it('deletes no photo over two launches when the store comes back empty', async () => {
    const app = await openMugs({ generalPhotos: [buildPhoto(), buildPhoto()] });
    app.device.storedValues.clear();

    await app.relaunch();
    await app.relaunch();

    expect(app.device.listFilePaths()).toHaveLength(2);
    expect(screen.getByText('2 photos recovered')).toBeOnTheScreen();
  });

  it('loads 300 inspections of 25 defects under the 2 MiB row limit', async () => {
    const inspections = Array.from({ length: 300 }, (_, index) =>
      buildInspection({
        title: index === 0 ? 'Oldest lot' : 'Later lot',
        defects: Array.from({ length: 25 }, () => buildDefect({ notes: 'n'.repeat(300) })),
      }),
    );
    await renderApp({ inspections });

    await enterText(/^Search/, 'Oldest lot');

    expect(await screen.findByRole('button', { name: /^Oldest lot/ })).toBeOnTheScreen();
    expect(screen.queryByText(/could not be read/)).toBeNull();
  });
});

describe('saving', () => {
  it('counts a defect once when Save is double-tapped', async () => {
    await startDefect({ defects: [buildDefect({ quantity: 4 })] });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(screen.getByLabelText('Major: 5 found. Reject at 6')).toBeOnTheScreen();
  });

  it('stores one record with its original id when a failed first write is saved again', async () => {
    const app = await renderApp();
    const attemptedKeys = [];
    const stopFailing = app.device.failCalls(
      ({ method, target }) =>
        method === 'setItem' && target.startsWith('inspection:') && attemptedKeys.push(target) > 0,
    );
    await createInspection(app, { Title: 'Stoneware mugs' });
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

    stopFailing();
    await app.press('Edit header');
    await saveForm(app);

    expect(getStoredInspections(app).map(({ id }) => `inspection:${id}`)).toEqual([
      attemptedKeys[0],
    ]);
    expect(screen.queryByText('Not enough storage')).toBeNull();
  });

  it('retries a failed write on returning to the foreground', async () => {
    const app = await openMugs({ defects: [buildDefect()] });
    app.device.rejectsStorageWrites = true;
    await app.press('Add one to Chip on rim');

    app.device.rejectsStorageWrites = false;
    await changeAppState('active');

    expect(getStoredDefects(app)).toMatchObject([{ quantity: 2 }]);
  });

  it('refuses a change past 1.5 MB of text and keeps what was typed', async () => {
    const notes = '痕'.repeat(2000);
    const defects = Array.from({ length: 239 }, (_, index) =>
      buildDefect({ description: `Scratch ${index}`, notes }),
    );
    const app = await openMugs({ defects: [buildDefect(), ...defects] });
    await app.press(CHIP_ROW);
    await enterText('Notes', notes);

    await saveForm(app);

    expect(screen.getByText(/holds up to 1.5 MB of text/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(notes, { includeHiddenElements: true })).toBeTruthy();
    expect(getStoredDefects(app)[0].notes).toBe('');
  });
});
