import { buildDefect, buildInspection } from '../builders/inspectionBuilders';
import { createBackupBytes, restoreBackupBytes } from './backupHarness';
import { launchFreshInstall, launchSeededStore } from './storeHarness';

/** Returns a draft of exactly 1.5 MB that a carton draw has then made larger. */
async function launchPastSizeLimit() {
  const base = buildInspection({ defects: [buildDefect({ notes: 'Carton 17' })] });
  const remarks = 'r'.repeat(1_500_000 - JSON.stringify(base).length);
  const store = await launchSeededStore([{ ...base, remarks }]);
  await store.actions.drawCartons(base.id, 100);
  return { ...store, inspectionId: base.id, defect: base.defects[0] };
}

describe('an inspection that is past the size limit', () => {
  it.each([
    ['saved', 'shorter', ''],
    ['sizeLimit', 'longer', 'Cartons 17 and 18'],
  ])('returns %s when a note is made %s', async (expectedResult, _, notes) => {
    const { actions, inspectionId, defect } = await launchPastSizeLimit();
    const { id, severity, description, quantity } = defect;
    actions.openDefectEditor(inspectionId, id);

    const result = await actions.saveDefectEditor({ severity, description, quantity, notes });

    expect(result).toBe(expectedResult);
  });

  it('is restored from its backup', async () => {
    const bytes = await createBackupBytes(await launchPastSizeLimit());

    const result = await restoreBackupBytes(await launchFreshInstall(), bytes);

    expect(result).toEqual({ addedCount: 1, failure: null });
  });
});
