import { buildPhotos } from '../../../tests/builders/inspectionBuilders';
import { launchReportStore } from '../../../tests/store/reportHarness';
import { flushBackgroundWork } from '../../../tests/store/storeHarness';

afterEach(() => jest.useRealTimers());

describe('a print that never settles', () => {
  async function startHangingExport(options = {}) {
    const store = await launchReportStore();
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    store.device.printResult = 'hang';
    const pendingResult = store.exportReport(options);
    await flushBackgroundWork();
    store.device.printResult = 'resolve';
    return { ...store, pendingResult };
  }

  it('ends in timeout after 60 seconds', async () => {
    const { pendingResult } = await startHangingExport();

    jest.advanceTimersByTime(60_000);

    expect(await pendingResult).toEqual({ status: 'timeout' });
  });

  it('delays the next print until the timeout, even when it is cancelled', async () => {
    const controller = new AbortController();
    const { device, exportReport } = await startHangingExport({ signal: controller.signal });
    controller.abort();

    const nextResult = exportReport();
    await jest.advanceTimersByTimeAsync(59_999);
    expect(device.printRequests).toHaveLength(1);

    jest.advanceTimersByTime(1);
    expect((await nextResult).status).toBe('ready');
  });
});

describe('cancelling', () => {
  it('stops before the remaining photos and the print', async () => {
    const { device, exportReport } = await launchReportStore({ generalPhotos: buildPhotos(20) });
    const controller = new AbortController();

    const result = await exportReport({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(result).toEqual({ status: 'cancelled' });
    expect(device.resizeRequests).toHaveLength(8);
    expect(device.printRequests).toEqual([]);
  });

  it('leaves no file or row when the print has already finished', async () => {
    const store = await launchReportStore();
    const controller = new AbortController();
    store.device.beforeCall = ({ method }) => {
      if (method === 'readBytes') controller.abort();
    };

    await store.exportReport({ signal: controller.signal });

    expect([...store.device.files.keys(), ...store.getExports()]).toEqual([]);
  });
});

describe('a failed export', () => {
  it('keeps the earlier file when the print rejects', async () => {
    const { device, exportReport, listReportPaths } = await launchReportStore();
    const { reportExport } = await exportReport();
    device.printResult = 'reject';

    expect(await exportReport({ shouldRegenerate: true })).toEqual({ status: 'failed' });
    expect(listReportPaths()).toEqual([reportExport.filePath]);
  });

  it('returns storageFull, not a missing photo, when a rendition is truncated', async () => {
    const { device, exportReport } = await launchReportStore({ generalPhotos: buildPhotos(1) });
    device.truncatesImages = true;

    expect(await exportReport()).toEqual({ status: 'storageFull' });
  });

  it('returns storageFull when the printed file is truncated', async () => {
    const { device, exportReport } = await launchReportStore();
    device.beforeCall = ({ method, target }) => {
      if (method === 'readBytes') device.writeFile(target, device.readFile(target).slice(0, -20));
    };

    expect(await exportReport()).toEqual({ status: 'storageFull' });
  });

  it('leaves no partial file when the disk fills during the write', async () => {
    const { device, exportReport } = await launchReportStore();
    device.beforeCall = ({ method }) => {
      if (method === 'writeBytes') device.availableByteCount = 100;
    };

    expect(await exportReport()).toEqual({ status: 'storageFull' });
    expect([...device.files.keys()]).toEqual([]);
  });

  it('withholds a final report until its row is in storage', async () => {
    const { device, exportReport } = await launchReportStore();
    device.rejectsStorageWrites = true;
    expect(await exportReport()).toEqual({ status: 'storageFull' });
    expect(await exportReport()).toEqual({ status: 'storageFull' });

    device.rejectsStorageWrites = false;

    expect(await exportReport()).toMatchObject({ status: 'ready', reportExport: { revision: 1 } });
  });

  it('leaves no file when the inspection is deleted while the file is stored', async () => {
    const { actions, device, inspection, exportReport } = await launchReportStore();
    const resumeCalls = device.deferCalls(({ method }) => method === 'moveFile');
    const pendingResult = exportReport();
    await flushBackgroundWork();

    await actions.deleteInspection(inspection.id);
    resumeCalls();

    expect(await pendingResult).toEqual({ status: 'failed' });
    expect([...device.files.keys()]).toEqual([]);
  });
});
