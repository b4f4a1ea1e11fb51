import {
  buildDefect,
  buildDefects,
  buildInspection,
  buildPhoto,
} from '../../../tests/builders/inspectionBuilders';
import { DEFECT_FIELDS, openBlankDefect } from '../../../tests/store/editorHarness';
import { flushBackgroundWork, launchSeededStore } from '../../../tests/store/storeHarness';
import { getPhotoFilePaths } from '../../../tests/support/deviceFiles';

async function launchWithDefects(defects, overrides = {}) {
  const inspection = buildInspection({ defects, ...overrides });
  return { ...(await launchSeededStore([inspection])), inspectionId: inspection.id };
}

async function getDefectsAfterRelaunch({ relaunch }) {
  await flushBackgroundWork();
  return (await relaunch()).getState().inspections[0].defects;
}

describe('openDefectEditor', () => {
  it('returns false when the inspection is completed', async () => {
    const { actions, inspectionId } = await launchWithDefects([], { status: 'completed' });

    expect(actions.openDefectEditor(inspectionId)).toBe(false);
  });

  it('returns false when the defect does not exist', async () => {
    const { actions, inspectionId } = await launchWithDefects([]);

    expect(actions.openDefectEditor(inspectionId, buildDefect().id)).toBe(false);
  });

  it('resumes the unfinished form when the defect has one', async () => {
    const defect = buildDefect();
    const { actions, getState, inspectionId } = await launchWithDefects([defect]);
    actions.openDefectEditor(inspectionId, defect.id);
    await actions.pickEditorPhotos('camera');
    await flushBackgroundWork();
    actions.suspendEditor();

    actions.openDefectEditor(inspectionId, defect.id);

    expect(getState().editor.photos).toHaveLength(1);
    expect(getState().unfinishedEditors).toEqual([]);
  });
});

describe('saveDefectEditor', () => {
  it('refuses a 301st defect and keeps the form open', async () => {
    const defects = buildDefects(300);
    const { actions, getState } = await openBlankDefect({ defects });

    expect(await actions.saveDefectEditor(DEFECT_FIELDS)).toBe('defectLimit');
    expect(getState().editor).not.toBeNull();
  });
});

describe('mergeDefectEditor', () => {
  it('includes a photo that is still being imported', async () => {
    const target = buildDefect({ photos: [buildPhoto()] });
    const store = await launchWithDefects([target]);
    store.actions.openDefectEditor(store.inspectionId);
    await store.actions.pickEditorPhotos('camera');

    await store.actions.mergeDefectEditor(DEFECT_FIELDS, target.id);

    expect(await getDefectsAfterRelaunch(store)).toMatchObject([{ quantity: 2, photos: [{}, {}] }]);
  });

  it("keeps the files of a saved defect's photos", async () => {
    const photo = buildPhoto();
    const [target, source] = [buildDefect(), buildDefect({ severity: null, photos: [photo] })];
    const { actions, device, inspectionId } = await launchWithDefects([target, source]);
    actions.openDefectEditor(inspectionId, source.id);

    await actions.mergeDefectEditor(DEFECT_FIELDS, target.id);
    await flushBackgroundWork();

    expect(device.listFilePaths()).toEqual([photo.filePath]);
  });

  it('adds once when it is called twice', async () => {
    const target = buildDefect();
    const store = await launchWithDefects([target]);
    store.actions.openDefectEditor(store.inspectionId);

    await Promise.all([1, 2].map(() => store.actions.mergeDefectEditor(DEFECT_FIELDS, target.id)));

    expect(await getDefectsAfterRelaunch(store)).toMatchObject([{ quantity: 2 }]);
  });
});

describe('deleteEditedDefect', () => {
  it('deletes the saved and the unsaved photo files', async () => {
    const defect = buildDefect({ photos: [buildPhoto()] });
    const { actions, device, inspectionId } = await launchWithDefects([defect]);
    actions.openDefectEditor(inspectionId, defect.id);
    await actions.pickEditorPhotos('camera');

    await actions.deleteEditedDefect();
    await flushBackgroundWork();

    expect(device.listFilePaths()).toEqual([]);
  });

  it('keeps the saved file when the write fails', async () => {
    const photo = buildPhoto();
    const defect = buildDefect({ photos: [photo] });
    const { actions, device, inspectionId } = await launchWithDefects([defect]);
    actions.openDefectEditor(inspectionId, defect.id);
    device.failCalls(({ method }) => method === 'setItem');

    await actions.deleteEditedDefect();
    await flushBackgroundWork();

    expect(getPhotoFilePaths({ device })).toEqual([photo.filePath]);
  });
});

describe('changeDefectQuantity', () => {
  it('counts each of several calls that do not wait for a write', async () => {
    const defect = buildDefect();
    const store = await launchWithDefects([defect]);

    for (const delta of [1, 1, 1, -1]) {
      void store.actions.changeDefectQuantity(store.inspectionId, defect.id, delta);
    }

    expect(await getDefectsAfterRelaunch(store)).toMatchObject([{ quantity: 3 }]);
  });

  it('refuses when the inspection is completed', async () => {
    const defect = buildDefect();
    const { actions, inspectionId } = await launchWithDefects([defect], { status: 'completed' });

    expect(await actions.changeDefectQuantity(inspectionId, defect.id, 1)).toBe('readOnly');
  });
});

describe('a defect with an unfinished form', () => {
  async function launchWithUnfinishedForm() {
    const defect = buildDefect({ quantity: 3 });
    const store = await launchWithDefects([defect]);
    store.actions.openDefectEditor(store.inspectionId, defect.id);
    store.actions.setEditorValues(store.getState().editor.id, { ...DEFECT_FIELDS, quantity: '5' });
    store.actions.suspendEditor();
    return { ...store, defectId: defect.id };
  }

  it('has a quantity change applied to that form too', async () => {
    const { actions, relaunch, inspectionId, defectId } = await launchWithUnfinishedForm();

    await actions.changeDefectQuantity(inspectionId, defectId, 1);
    await flushBackgroundWork();

    expect((await relaunch()).getState().editor.form.values.quantity).toBe('6');
  });

  it('is refused as the target of a merge', async () => {
    const { actions, inspectionId, defectId } = await launchWithUnfinishedForm();
    actions.openDefectEditor(inspectionId);

    expect(await actions.mergeDefectEditor(DEFECT_FIELDS, defectId)).toBe(
      'defectHasUnfinishedForm',
    );
  });
});
