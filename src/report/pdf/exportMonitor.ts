import type { JobMonitor } from '../../storage/jobMonitor';

export type ExportProgress =
  { stage: 'photos'; preparedCount: number; photoCount: number } | { stage: 'pages' };

export type ExportMonitor = JobMonitor<ExportProgress>;
