import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import { launchSeededStore } from '../../../tests/store/storeHarness';

const signature = [[{ x: 0.5, y: 0.5 }]];
const signedValues = {
  inspector: { name: 'Lead inspector', signature },
  factory: { name: 'Factory manager', signature },
  factoryComment: 'We will repack.',
};

async function suspendSignedForm() {
  const inspection = buildInspection({ defects: [buildDefect()] });
  const store = await launchSeededStore([inspection]);
  store.actions.openSignOffEditor(inspection.id);
  const editorId = store.getState().editor.id;
  store.actions.setEditorValues(editorId, signedValues);
  store.actions.suspendEditor();
  store.device.now = new Date('2027-01-12T00:00:00.000Z');
  return { ...store, inspection, editorId };
}

describe('an unfinished sign-off', () => {
  it('keeps its signatures while the findings are unchanged', async () => {
    const { actions, getState, inspection } = await suspendSignedForm();

    actions.openSignOffEditor(inspection.id);

    expect(getState().editor.form.values).toEqual(signedValues);
  });

  it('cannot be resumed after the findings change', async () => {
    const { actions, inspection, editorId } = await suspendSignedForm();

    await actions.changeDefectQuantity(inspection.id, inspection.defects[0].id, 1);

    expect(actions.resumeEditor(editorId)).toBe(false);
  });

  it('opens with its text but no signatures after the findings change', async () => {
    const { actions, getState, inspection } = await suspendSignedForm();
    await actions.changeDefectQuantity(inspection.id, inspection.defects[0].id, 1);

    actions.openSignOffEditor(inspection.id);

    expect(getState().editor.form.values).toEqual({
      inspector: { name: 'Lead inspector', signature: [] },
      factory: { name: 'Factory manager', signature: [] },
      factoryComment: 'We will repack.',
    });
  });
});

describe('saveSignOffEditor', () => {
  it('refuses while a defect is unclassified', async () => {
    const inspection = buildInspection({ defects: [buildDefect({ severity: null })] });
    const { actions } = await launchSeededStore([inspection]);
    actions.openSignOffEditor(inspection.id);

    expect(await actions.saveSignOffEditor(signedValues)).toBe('unclassifiedDefects');
  });
});

describe('completeInspection', () => {
  it('refuses while a defect is unclassified', async () => {
    const inspection = buildInspection({ defects: [buildDefect({ severity: null })] });
    const { actions } = await launchSeededStore([inspection]);

    expect(await actions.completeInspection(inspection.id)).toBe('unclassifiedDefects');
  });
});

describe('reopenInspection', () => {
  it('removes the sign-off', async () => {
    const signer = { name: 'Inspector', signature: [[{ x: 0.5, y: 0.5 }]] };
    const signedAt = '2027-01-11T02:00:00.000Z';
    const signOff = { inspector: signer, factory: signer, factoryComment: '', signedAt };
    const inspection = buildInspection({ status: 'completed', signOff });
    const { actions, getState } = await launchSeededStore([inspection]);

    await actions.reopenInspection(inspection.id);

    expect(getState().inspections[0]).toMatchObject({ status: 'draft', signOff: null });
  });
});
