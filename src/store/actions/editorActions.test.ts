import { addPhoto, openBlankDefect } from '../../../tests/store/editorHarness';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

describe('pickEditorPhotos', () => {
  it('opens one picker when Camera is double-tapped', async () => {
    const { actions, device } = await openBlankDefect();

    await Promise.all([actions.pickEditorPhotos('camera'), actions.pickEditorPhotos('camera')]);

    expect(device.pickerRequests).toHaveLength(1);
  });

  it('does not open the camera when its form is discarded first', async () => {
    const { actions, device } = await openBlankDefect();

    const result = actions.pickEditorPhotos('camera');
    actions.discardEditor();
    await result;

    expect(device.pickerRequests).toEqual([]);
  });
});

describe('refreshPhotoPermission', () => {
  it('clears the permission message once the permission is granted', async () => {
    const store = await openBlankDefect();
    store.device.permissions.camera = false;
    await addPhoto(store);

    store.device.permissions.camera = true;
    await store.actions.refreshPhotoPermission();

    expect(store.getState().editor.photoProblem).toBeNull();
  });
});
