import { Fragment, useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { VerdictBadge } from '../../components/VerdictBadge';
import type { ReportExport } from '../../domain/inspection/reportExport';
import { useServices } from '../../providers/ServicesProvider';
import { formatFileSummary } from './fileSummary';

interface EarlierRevisionsProps {
  /** In ascending order of revision. */
  exports: readonly ReportExport[];
  onShare: (reportExport: ReportExport) => void;
  onShowPages: (reportExport: ReportExport) => void;
}

export function EarlierRevisions({
  exports,
  onShare,
  onShowPages,
}: EarlierRevisionsProps): ReactElement {
  const { clock } = useServices();
  const [selectedExport, setSelectedExport] = useState<ReportExport | null>(null);
  return (
    <Card isFlush>
      {[...exports].reverse().map((reportExport, index) => (
        <Fragment key={reportExport.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={`Revision ${reportExport.revision}`}
            subtitle="Out of date"
            trailing={<VerdictBadge outcome={reportExport.verdictAtExport} />}
            onPress={() => setSelectedExport(reportExport)}
          />
        </Fragment>
      ))}
      {selectedExport && (
        <MenuSheet
          title={`Revision ${selectedExport.revision}`}
          message="The report has changed since this PDF was created."
          isOpen
          onClose={() => setSelectedExport(null)}
          actions={[
            {
              label: `View revision ${selectedExport.revision}`,
              description: formatFileSummary(selectedExport, clock.getNow()),
              icon: 'document-text-outline',
              onPress: () => onShowPages(selectedExport),
            },
            {
              label: `Share revision ${selectedExport.revision}`,
              description: selectedExport.fileName,
              icon: 'share-outline',
              onPress: () => onShare(selectedExport),
            },
          ]}
        />
      )}
    </Card>
  );
}
