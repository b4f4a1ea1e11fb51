import { useMemo, type ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { useAppState, useInspection } from '../../providers/AppStoreProvider';
import { getReportContentHash } from '../../report/reportContent';
import { ReportView } from './ReportView';

export function ReportScreen({ route }: RootScreenProps<'Report'>): ReactElement | null {
  const inspection = useInspection(route.params.inspectionId);
  const settings = useAppState((state) => state.settings);
  const contentHash = useMemo(
    () => inspection && getReportContentHash(inspection, settings),
    [inspection, settings],
  );
  if (!inspection || !contentHash) return null;
  // A new key restarts the export, so that a stale PDF is never on offer.
  return <ReportView key={contentHash} inspection={inspection} contentHash={contentHash} />;
}
