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
