import {
  buildChecks,
  buildDefect,
  buildInspection,
  buildPhotos,
} from '../../tests/builders/inspectionBuilders';
import { buildReportExport } from '../../tests/builders/reportBuilders';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { getReportContentHash, getReportFileName } from './reportContent';

describe('getReportContentHash', () => {
  const LATER = '2027-02-01T00:00:00.000Z';
  const inspection = buildInspection({ defects: [buildDefect()] });
  const defect = inspection.defects[0]!;
  const originalHash = getReportContentHash(inspection, DEFAULT_SETTINGS);
  const getChangedHash = (inspectionChange: object, settingsChange: object) =>
    getReportContentHash(
      { ...inspection, ...inspectionChange },
      { ...DEFAULT_SETTINGS, ...settingsChange },
    );

  it.each([
    ['the status', { status: 'completed' }, {}],
    ['a quantity', { defects: [{ ...defect, quantity: 2 }] }, {}],
    ['a check', { checks: buildChecks({ packing: { result: 'fail' } }) }, {}],
    ['the general photos', { generalPhotos: buildPhotos(1) }, {}],
    ['the company', {}, { company: 'Harbour QC' }],
    ['the logo', {}, { logo: { dataUri: 'data:image/png;base64,AA==', width: 1, height: 1 } }],
    ['the paper size', {}, { paperSize: 'letter' }],
  ])('changes with %s', (_, inspectionChange, settingsChange) => {
    expect(getChangedHash(inspectionChange, settingsChange)).not.toBe(originalHash);
  });

  it.each([
    ['updatedAt', { updatedAt: LATER, defects: [{ ...defect, updatedAt: LATER }] }, {}],
    ['exports', { exports: [buildReportExport()] }, {}],
    ['restoredFrom', { restoredFrom: { inspectionId: inspection.id, contentHash: 'a' } }, {}],
    ['lastBackupAt', {}, { lastBackupAt: LATER }],
  ])('does not change with %s', (_, inspectionChange, settingsChange) => {
    expect(getChangedHash(inspectionChange, settingsChange)).toBe(originalHash);
  });
});

describe('getReportFileName', () => {
  it('removes unsafe characters from the title', () => {
    const inspection = buildInspection({ title: 'PO 12/2026 [rev A]', status: 'completed' });

    expect(getReportFileName(inspection, 2)).toBe('2027-01-11 PO 12 2026 rev A r2.pdf');
  });

  it('marks a draft', () => {
    expect(getReportFileName(buildInspection(), 1)).toBe('2027-01-11 Stoneware mugs r1 DRAFT.pdf');
  });

  it('uses the report number when the title has no safe character', () => {
    const inspection = buildInspection({ title: '???', reportNumber: 'LM-270111-7F3A' });

    expect(getReportFileName(inspection, 1)).toBe('2027-01-11 LM-270111-7F3A r1 DRAFT.pdf');
  });

  it('stays under 255 bytes when the title has 200 four-byte letters', () => {
    const fileName = getReportFileName(buildInspection({ title: '𠀀'.repeat(200) }), 100);

    expect(Buffer.byteLength(fileName)).toBeLessThan(255);
  });
});
