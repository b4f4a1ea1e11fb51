import { createFakeImage } from '../../dev/fakes/fakeImage';
import { buildDefect, buildInspection, buildPhoto } from '../../tests/builders/inspectionBuilders';
import {
  createSeededServices,
  flushBackgroundWork,
  launchSeededStore,
  launchStore,
} from '../../tests/store/storeHarness';
import { createAppStore } from './createAppStore';

const ORPHAN_PATH = buildPhoto().filePath;

function addOrphan({ device }) {
  device.writeFile(device.documentDirectoryUri + ORPHAN_PATH, createFakeImage());
}

function buildInspections(count) {
  return Array.from({ length: count }, (_, index) => buildInspection({ title: `Lot ${index}` }));
}

/** Launches with the oldest inspection's batch deferred until `finishLoading` is called. */
async function launchPartially(services, inspections) {
  const release = services.device.deferCalls(({ target }) => target.includes(inspections[0].id));
  const { state, actions } = createAppStore(services);
  const launch = actions.launch();
  await flushBackgroundWork();
  const finishLoading = () => {
    release();
    return launch;
  };
  return { getState: state.getState, actions, finishLoading };
}

describe('loading', () => {
  it('orders inspections by date, then by creation time, newest first', async () => {
    const { getState } = await launchSeededStore([
      buildInspection({ title: 'B', createdAt: '2027-01-11T01:00:00.000Z' }),
      buildInspection({ title: 'A', createdAt: '2027-01-11T03:00:00.000Z' }),
      buildInspection({ title: 'C', inspectionDate: '2027-01-10' }),
    ]);

    expect(getState().inspections.map(({ title }) => title)).toEqual(['A', 'B', 'C']);
  });

  it('shows the 10 newest inspections while the rest are loading', async () => {
    const inspections = buildInspections(12);

    const { getState } = await launchPartially(
      await createSeededServices(inspections),
      inspections,
    );

    expect(getState().loadStatus).toBe('partial');
    expect(getState().inspections).toEqual(inspections.slice(2).reverse());
  });

  it('keeps a change that is saved while the rest are loading', async () => {
    const inspections = buildInspections(12);
    const store = await launchPartially(await createSeededServices(inspections), inspections);

    const result = await store.actions.completeInspection(inspections[11].id);
    await store.finishLoading();

    expect(result).toBe('saved');
    expect(store.getState().inspections).toHaveLength(12);
    expect(store.getState().inspections[0].status).toBe('completed');
  });

  it('loads every inspection and keeps every photo when there are many batches', async () => {
    const inspections = Array.from({ length: 235 }, () =>
      buildInspection({ generalPhotos: [buildPhoto()] }),
    );

    const { getState, device } = await launchSeededStore(inspections);

    expect(getState().inspections).toHaveLength(235);
    expect(device.listFilePaths()).toHaveLength(235);
  });

  it('loads the rest of a batch when one key rejects', async () => {
    const [unreadable, readable] = buildInspections(2);
    const services = await createSeededServices([unreadable, readable]);
    services.device.failCalls(({ target }) => target.includes(unreadable.id));

    const { getState } = await launchStore(services);

    expect(getState().inspections).toEqual([readable]);
    expect(getState().unreadableInspectionIds).toEqual([unreadable.id]);
  });

  it('leaves a record with a newer schemaVersion untouched', async () => {
    const inspection = buildInspection();
    const services = await createSeededServices();
    const key = `inspection:${inspection.id}`;
    const value = JSON.stringify({ schemaVersion: 2, inspection, closedEditorIds: [] });
    services.device.storedValues.set(key, value);

    const { getState, actions } = await launchStore(services);
    await actions.deleteInspection(inspection.id);

    expect(getState().unreadableInspectionIds).toEqual([inspection.id]);
    expect(services.device.storedValues.get(key)).toBe(value);
  });

  it('does not overwrite settings that failed to load', async () => {
    const services = await createSeededServices();
    services.device.storedValues.set('settings', '{broken');
    const { actions } = await launchStore(services);

    const result = await actions.updateSettings({ company: 'Harbour QC' });

    expect(result).toBe('unwritten');
    expect(services.device.storedValues.get('settings')).toBe('{broken');
  });

  it('fails when the whole store cannot be read', async () => {
    const services = await createSeededServices(buildInspections(1));
    services.device.failCalls(({ method }) => method === 'getItems');

    const { getState } = await launchStore(services);

    expect(getState().loadStatus).toBe('failed');
  });

  it('loads on retry after the whole store failed to read', async () => {
    const services = await createSeededServices(buildInspections(1));
    const stopFailing = services.device.failCalls(({ method }) => method === 'getItems');
    const { getState, actions } = await launchStore(services);

    stopFailing();
    await actions.launch();

    expect(getState().inspections).toHaveLength(1);
  });
});

describe('orphan sweep', () => {
  it('deletes only the photo that no row references', async () => {
    const photo = buildPhoto();
    const inspection = buildInspection({ defects: [buildDefect({ photos: [photo] })] });
    const services = await createSeededServices([inspection]);
    addOrphan(services);

    await launchStore(services);

    expect(services.device.listFilePaths()).toEqual([photo.filePath]);
  });

  it.each(['inspection:unreadable', 'editorSnapshot:unreadable'])(
    'deletes nothing when %s does not load',
    async (key) => {
      const services = await createSeededServices();
      services.device.storedValues.set(key, '{');
      addOrphan(services);

      await launchStore(services);

      expect(services.device.listFilePaths()).toEqual([ORPHAN_PATH]);
    },
  );

  it('moves photos to the recovery directory when the marker is absent', async () => {
    const services = await createSeededServices();
    services.device.storedValues.clear();
    addOrphan(services);

    const { getState } = await launchStore(services);

    expect(services.device.listFilePaths()).toEqual([ORPHAN_PATH.replace('photos', 'recovered')]);
    expect(getState().recoveredFileNames).toHaveLength(1);
  });

  it('does not write the marker when a photo could not be moved', async () => {
    const services = await createSeededServices();
    services.device.storedValues.clear();
    addOrphan(services);
    services.device.failCalls(({ method }) => method === 'moveFile');

    await launchStore(services);

    expect(services.device.storedValues.has('marker')).toBe(false);
    expect(services.device.listFilePaths()).toEqual([ORPHAN_PATH]);
  });

  it('keeps the photos of an inspection whose deletion failed during loading', async () => {
    const photo = buildPhoto();
    const inspections = [...buildInspections(11), buildInspection({ generalPhotos: [photo] })];
    const services = await createSeededServices(inspections);
    const { actions, finishLoading } = await launchPartially(services, inspections);
    services.device.rejectsStorageWrites = true;

    await actions.deleteInspection(inspections[11].id);
    await finishLoading();

    expect(services.device.listFilePaths()).toEqual([photo.filePath]);
  });

  it('keeps a photo that is taken during loading', async () => {
    const inspections = buildInspections(12);
    const services = await createSeededServices(inspections);
    const { actions, getState, finishLoading } = await launchPartially(services, inspections);

    actions.openDefectEditor(inspections[11].id);
    await actions.pickEditorPhotos('camera');
    await flushBackgroundWork();
    await finishLoading();

    expect(services.device.listFilePaths()).toEqual([getState().editor.photos[0].filePath]);
  });
});
