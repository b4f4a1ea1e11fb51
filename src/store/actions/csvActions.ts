import { formatCsvHeader, formatCsvRows, type CsvTableName } from '../../domain/csv/csvTables';
import { getCalendarDate } from '../../domain/text/dates';
import { isCausedByFullDisk } from '../../storage/diskSpace';
import { createProgressTracker } from '../../storage/progressTracker';
import { shareFile, type ShareResult } from '../../storage/shareFile';
import { createTemporaryDirectoryUri, discardDirectory } from '../../storage/temporaryFiles';
import type { StoreContext } from '../storeContext';
import { waitUntilLoaded } from '../waitUntil';

export interface CsvActions {
  shareCsv(tableName: CsvTableName): Promise<ShareResult>;
}

export function createCsvActions({ state, services, records }: StoreContext): CsvActions {
  const { fileSystem } = services;

  async function writeCsv(tableName: CsvTableName, uri: string): Promise<void> {
    await waitUntilLoaded(state);
    const encoder = new TextEncoder();
    const progress = createProgressTracker({});
    const file = await fileSystem.openWriter(uri);
    try {
      await file.write(encoder.encode(formatCsvHeader(tableName)));
      for (const inspection of state.getState().inspections) {
        await file.write(encoder.encode(formatCsvRows(tableName, inspection)));
        await progress.advance(1);
      }
    } finally {
      await file.close();
    }
  }

  return {
    async shareCsv(tableName) {
      const directoryUri = createTemporaryDirectoryUri(fileSystem);
      const fileName = `Lotmark ${tableName} ${getCalendarDate(records.getTimestamp())}.csv`;
      const uri = fileSystem.getFileUri(directoryUri, fileName);
      try {
        await writeCsv(tableName, uri);
      } catch (error) {
        const isDiskFull = await isCausedByFullDisk(fileSystem, error);
        await discardDirectory(fileSystem, directoryUri);
        return isDiskFull ? 'storageFull' : 'failed';
      }
      return shareFile(services, { uri, mimeType: 'text/csv' });
    },
  };
}
