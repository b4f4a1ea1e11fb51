import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import { flushBackgroundWork, launchSeededStore } from '../../../tests/store/storeHarness';

describe('openDraftEditor', () => {
  it('opens nothing for a completed inspection', async () => {
    const inspection = buildInspection({ status: 'completed' });
    const { actions } = await launchSeededStore([inspection]);

    expect([
      actions.openCheckEditor(inspection.id, 'packing'),
      actions.openPhotosEditor(inspection.id),
      actions.openRemarksEditor(inspection.id),
    ]).toEqual([false, false, false]);
  });

  it.each([
    ['resumes the unfinished form of the same check', 0, 1],
    ['opens a new form for the check of that id in another inspection', 1, 0],
  ])('%s', async (_, index, expectedCount) => {
    const inspections = [buildInspection(), buildInspection()];
    const { actions, getState } = await launchSeededStore(inspections);
    actions.openCheckEditor(inspections[0].id, 'packing');
    await actions.pickEditorPhotos('camera');
    await flushBackgroundWork();
    actions.suspendEditor();

    actions.openCheckEditor(inspections[index].id, 'packing');

    expect(getState().editor.photos).toHaveLength(expectedCount);
  });
});
