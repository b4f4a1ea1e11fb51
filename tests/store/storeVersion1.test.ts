import { createFakeImage } from '../../dev/fakes/fakeImage';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { getEditorSnapshot } from '../../src/store/editor/editorSession';
import storedValues from '../fixtures/storeVersion1.json';
import { launchStore } from './storeHarness';

const filePaths = [...new Set(JSON.stringify(storedValues).match(/(photos|reports)\/[^"]+/g))];

function getFixtureValues(fieldName) {
  return Object.values(storedValues).flatMap((value) => value[fieldName] ?? []);
}

const sortById = (records) =>
  [...records].sort((first, second) => first.id.localeCompare(second.id));

function launchFixture() {
  const services = createFakeServices();
  const { device } = services;
  for (const [key, value] of Object.entries(storedValues)) {
    device.storedValues.set(key, JSON.stringify(value));
  }
  for (const path of filePaths) {
    device.writeFile(device.documentDirectoryUri + path, createFakeImage());
  }
  return launchStore(services);
}

it('opens every field of every version 1 inspection', async () => {
  const { getState } = await launchFixture();

  expect(getState().inspections).toHaveLength(4);
  expect(sortById(getState().inspections)).toEqual(sortById(getFixtureValues('inspection')));
});

it('opens a version 1 snapshot of each of the six kinds of form', async () => {
  const { editor, unfinishedEditors } = (await launchFixture()).getState();

  const snapshots = [getEditorSnapshot(editor), ...unfinishedEditors];
  expect(new Set(snapshots.map(({ form }) => form.kind)).size).toBe(6);
  expect(sortById(snapshots)).toEqual(sortById(getFixtureValues('snapshot')));
});

it('opens version 1 settings', async () => {
  const { getState } = await launchFixture();

  expect(getState().settings).toEqual(storedValues.settings.settings);
});

it('sweeps no file that a version 1 value references', async () => {
  const { device } = await launchFixture();

  expect(device.listFilePaths()).toEqual(filePaths.sort());
});
