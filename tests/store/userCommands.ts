function selectItem(items, index) {
  return items[index % items.length];
}

/** Unique to one form and stable across its recovery, so that a form saved twice is visible. */
export function getFormToken(editor) {
  return `form-${editor.id}`;
}

function getDefectFields(editor) {
  return { severity: 'minor', description: getFormToken(editor), quantity: 1, notes: '' };
}

function saveForm({ actions }, editor) {
  const token = getFormToken(editor);
  switch (editor.form.kind) {
    case 'inspection': {
      return actions.saveInspectionEditor({ ...editor.form.values, title: token, lotSize: 1000 });
    }
    case 'defect':
      return actions.saveDefectEditor(getDefectFields(editor));
    case 'check':
      return actions.saveCheckEditor({
        name: token,
        result: 'pass',
        note: '',
        quantities: null,
        measurement: null,
      });
    default:
      return actions.savePhotosEditor();
  }
}

/** What a user can do with no form open. `index` selects among the available records. */
export const LIST_COMMANDS = {
  createInspection: ({ actions }) => actions.openNewInspectionEditor(),
  editHeader: ({ actions, inspection }) => actions.openHeaderEditor(inspection.id),
  addDefect: ({ actions, inspection }) => actions.openDefectEditor(inspection.id),
  editDefect: ({ actions, inspection, index }) =>
    actions.openDefectEditor(inspection.id, selectItem(inspection.defects, index)?.id),
  editCheck: ({ actions, inspection }) => actions.openCheckEditor(inspection.id, 'packing'),
  editGeneralPhotos: ({ actions, inspection }) => actions.openPhotosEditor(inspection.id),
  resumeForm: ({ actions, state, index }) =>
    actions.resumeEditor(selectItem(state.unfinishedEditors, index)?.id),
  incrementDefect: ({ actions, inspection, index }) =>
    actions.changeDefectQuantity(inspection.id, selectItem(inspection.defects, index)?.id, 1),
  complete: ({ actions, inspection }) => actions.completeInspection(inspection.id),
  reopen: ({ actions, inspection }) => actions.reopenInspection(inspection.id),
  exportReport: ({ actions, inspection }) => actions.exportReport(inspection.id),
  deleteInspection: ({ actions, inspection }) => actions.deleteInspection(inspection.id),
};

/** What a user can do in an open form. */
export const FORM_COMMANDS = {
  addPhoto: ({ actions, state }) =>
    state.editor.form.kind !== 'inspection' && actions.pickEditorPhotos('camera'),
  removePhoto: ({ actions, index }) =>
    actions.updateEditorPhotos((photos) =>
      photos.filter((photo) => photo !== selectItem(photos, index)),
    ),
  leaveApp: ({ actions }) => actions.handleBackground(),
  save: (context) => saveForm(context, context.state.editor),
  mergeDefect: ({ actions, state, inspection, index }) =>
    inspection &&
    actions.mergeDefectEditor(
      { ...getDefectFields(state.editor), notes: getFormToken(state.editor) },
      selectItem(inspection.defects, index)?.id,
    ),
  deleteDefect: ({ actions }) => actions.deleteEditedDefect(),
  discard: ({ actions }) => actions.discardEditor(),
  crash: ({ actions }) => actions.suspendEditor(),
};
