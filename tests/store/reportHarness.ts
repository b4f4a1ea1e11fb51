import { buildInspection } from '../builders/inspectionBuilders';
import { flushBackgroundWork, launchSeededStore } from './storeHarness';

/** Launches a store that holds one inspection, which is completed unless `overrides` differ. */
export async function launchReportStore(overrides = {}) {
  const inspection = buildInspection({ status: 'completed', ...overrides });
  const store = await launchSeededStore([inspection]);
  return {
    ...store,
    inspection,
    async exportReport(options = {}) {
      const result = await store.actions.exportReport(inspection.id, options);
      await flushBackgroundWork();
      return result;
    },
    getExports: () => store.getState().inspections[0].exports,
    listReportPaths: () => store.device.listFilePaths().filter((path) => path.endsWith('.pdf')),
  };
}
