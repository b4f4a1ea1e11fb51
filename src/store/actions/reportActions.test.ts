import { buildDefect, buildPhotos } from '../../../tests/builders/inspectionBuilders';
import { launchReportStore } from '../../../tests/store/reportHarness';
import { flushBackgroundWork } from '../../../tests/store/storeHarness';
import { getCachedFilePaths } from '../../../tests/support/deviceFiles';

describe('exportReport', () => {
  it('stores the file and a row with its page count and size', async () => {
    const { device, exportReport, relaunch } = await launchReportStore();
    device.printedPageCount = 7;

    await exportReport();

    const [row] = (await relaunch()).getState().inspections[0].exports;
    const bytes = device.readFile(`${device.documentDirectoryUri}reports/${row.id}.pdf`);
    expect(row).toMatchObject({ revision: 1, pageCount: 7, byteCount: bytes.length });
  });

  it('leaves no file in the cache', async () => {
    const { device, exportReport } = await launchReportStore();

    await exportReport();

    expect(getCachedFilePaths({ device })).toEqual([]);
  });

  it('prints on the paper size from the settings', async () => {
    const { actions, device, exportReport } = await launchReportStore();
    await actions.updateSettings({ paperSize: 'letter' });

    await exportReport();

    expect(device.printRequests).toMatchObject([{ pageWidth: 612, pageHeight: 792 }]);
  });

  it('reports progress for each photo', async () => {
    const { exportReport } = await launchReportStore({ generalPhotos: buildPhotos(2) });
    const onProgress = jest.fn();

    await exportReport({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { stage: 'photos', preparedCount: 1, photoCount: 2 },
      { stage: 'photos', preparedCount: 2, photoCount: 2 },
      { stage: 'pages' },
    ]);
  });

  it('resizes a photo only once over two exports', async () => {
    const { device, exportReport } = await launchReportStore({ generalPhotos: buildPhotos(1) });

    await exportReport();
    await exportReport({ shouldRegenerate: true });

    expect(device.resizeRequests).toHaveLength(1);
  });

  it('notes a photo as missing when it cannot be decoded', async () => {
    const generalPhotos = buildPhotos(2);
    const { device, exportReport } = await launchReportStore({ generalPhotos });
    device.writeFile(device.documentDirectoryUri + generalPhotos[1].filePath, new Uint8Array(3));

    const { reportExport } = await exportReport();

    expect(reportExport.missingPhotoCount).toBe(1);
    expect(device.printRequests[0].html).toContain('Photo missing');
  });
});

describe('revisions', () => {
  it('prints once when nothing changed between two exports', async () => {
    const { device, exportReport } = await launchReportStore();

    await Promise.all([exportReport(), exportReport()]);

    expect(device.printRequests).toHaveLength(1);
  });

  it('keeps the revision and one file on regenerating', async () => {
    const { exportReport, listReportPaths } = await launchReportStore();
    await exportReport();

    const { reportExport } = await exportReport({ shouldRegenerate: true });

    expect(reportExport.revision).toBe(1);
    expect(listReportPaths()).toEqual([reportExport.filePath]);
  });

  it('rebuilds the same revision when its file is missing', async () => {
    const { device, exportReport, getExports, listReportPaths } = await launchReportStore();
    device.deleteFile(device.documentDirectoryUri + (await exportReport()).reportExport.filePath);

    await exportReport();

    expect(getExports()).toMatchObject([{ revision: 1, filePath: listReportPaths()[0] }]);
  });

  it('keeps a completed export and deletes a draft export after later changes', async () => {
    const defect = buildDefect({ quantity: 6 });
    const store = await launchReportStore({ defects: [defect] });
    const { actions, inspection, exportReport } = store;
    await exportReport();
    await actions.reopenInspection(inspection.id);
    await exportReport();
    await actions.changeDefectQuantity(inspection.id, defect.id, -1);
    await actions.completeInspection(inspection.id);

    const { coverHtml } = await exportReport();

    expect(store.getExports()).toMatchObject([
      { revision: 1, verdictAtExport: 'reject' },
      { revision: 3, verdictAtExport: 'accept' },
    ]);
    expect(store.listReportPaths()).toHaveLength(2);
    expect(coverHtml).toContain('replaces revision 2 (Pending) and revision 1 (Reject)');
  });

  it('keeps the earlier file on regenerating after a photo was lost', async () => {
    const generalPhotos = buildPhotos(1);
    const { device, exportReport, getExports } = await launchReportStore({ generalPhotos });
    await exportReport();
    device.deleteFile(device.documentDirectoryUri + generalPhotos[0].filePath);

    await exportReport({ shouldRegenerate: true });

    expect(getExports()).toMatchObject([
      { revision: 1, missingPhotoCount: 0 },
      { revision: 2, missingPhotoCount: 1 },
    ]);
  });

  it('prints again when a photo that was missing is back', async () => {
    const generalPhotos = buildPhotos(1);
    const { device, exportReport } = await launchReportStore({ generalPhotos });
    const stopFailing = device.failCalls(({ method }) => method === 'readBase64');
    await exportReport();
    stopFailing();

    const { reportExport } = await exportReport();

    expect(reportExport.missingPhotoCount).toBe(0);
  });

  it('returns the new content when the inspection changes during the export', async () => {
    const { actions, device, inspection, exportReport, getExports } = await launchReportStore();
    const resumeCalls = device.deferCalls(({ method }) => method === 'readBytes');
    const pendingResult = exportReport();
    await flushBackgroundWork();

    await actions.reopenInspection(inspection.id);
    resumeCalls();
    await pendingResult;

    expect(getExports()).toMatchObject([{ revision: 1, isDraft: true }]);
  });
});

describe('shareReport', () => {
  it('shares the stored bytes under the readable name', async () => {
    const { actions, device, exportReport } = await launchReportStore();
    const { reportExport } = await exportReport();

    await actions.shareReport(reportExport);

    expect(device.sharedFiles).toMatchObject([
      {
        fileName: '2027-01-11 Stoneware mugs r1.pdf',
        mimeType: 'application/pdf',
        bytes: device.readFile(device.documentDirectoryUri + reportExport.filePath),
      },
    ]);
  });

  it('returns fileMissing when the file is gone', async () => {
    const { actions, device, exportReport } = await launchReportStore();
    const { reportExport } = await exportReport();
    device.deleteFile(device.documentDirectoryUri + reportExport.filePath);

    expect(await actions.shareReport(reportExport)).toBe('fileMissing');
  });
});
