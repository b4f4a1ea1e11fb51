import {
  addPhoto,
  DEFECT_FIELDS,
  isResizeCall,
  openBlankDefect,
} from '../../../tests/store/editorHarness';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

describe('saveEditor', () => {
  it('stays open when a photo fails after Save is tapped', async () => {
    const store = await openBlankDefect();
    store.device.truncatesImages = true;
    const finishResize = store.device.deferCalls(isResizeCall);
    await addPhoto(store);

    const result = store.actions.saveDefectEditor(DEFECT_FIELDS);
    finishResize();

    expect(await result).toBe('photoFailed');
    expect(store.getState().editor.photoProblem).toBe('storageFull');
  });

  it('refuses a save when the form changes while Save waits for a photo', async () => {
    const store = await openBlankDefect();
    const { id, form } = store.getState().editor;
    const finishResize = store.device.deferCalls(isResizeCall);
    await addPhoto(store);

    const result = store.actions.saveDefectEditor(DEFECT_FIELDS);
    store.actions.setEditorValues(id, { ...form.values, quantity: '6' });
    finishResize();

    expect(await result).toBe('changedWhileSaving');
    expect(store.getState().editor.form.values.quantity).toBe('6');
  });

  it('stays open when a photo failed earlier', async () => {
    const store = await openBlankDefect();
    store.device.truncatesImages = true;
    await addPhoto(store);

    expect(await store.actions.saveDefectEditor(DEFECT_FIELDS)).toBe('photoFailed');
  });
});
