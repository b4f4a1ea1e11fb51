import type { ReactElement } from 'react';

import { BottomBarButton } from '../../components/BottomBarButton';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { Inspection } from '../../domain/inspection/inspection';
import { getCurrentExport } from '../../domain/inspection/reportExport';
import { useFontScale } from '../../theme';
import { CoverPreview } from './CoverPreview';
import { EarlierRevisions } from './EarlierRevisions';
import { ExportFailureState, RegenerateFailureNotice } from './ExportFailureMessage';
import { ExportProgressCard } from './ExportProgressCard';
import { FileCard } from './FileCard';
import { ReportNotices } from './ReportNotices';
import { useReportExport } from './useReportExport';
import { useReportFile } from './useReportFile';

/** Fits "Preparing" at 100% text, so that the bar stays as it is when the label becomes "Share". */
const SHARE_BUTTON_WIDTH = 130;

interface ReportViewProps {
  inspection: Inspection;
  contentHash: string;
}

export function ReportView({ inspection, contentHash }: ReportViewProps): ReactElement {
  const { status, progressStore, report, regenerate, retry, cancel } = useReportExport(
    inspection.id,
  );
  const { share, showPages } = useReportFile();
  const fontScale = useFontScale();

  const currentExport = getCurrentExport(inspection.exports, contentHash);
  const earlierExports = inspection.exports.filter(
    (reportExport) => !reportExport.isDraft && reportExport !== currentExport,
  );
  const isBuilding = status === 'building';
  const failure = isBuilding || status === 'ready' ? null : status;
  const readyReport = !isBuilding && report?.reportExport.id === currentExport?.id ? report : null;
  const hasPreview = isBuilding || readyReport !== null;

  const actions = hasPreview ? (
    <>
      <BottomBarButton
        label="Regenerate"
        icon="refresh-outline"
        variant="outlined"
        isDisabled={isBuilding}
        onPress={regenerate}
      />
      <Button
        label={isBuilding ? 'Preparing' : 'Share'}
        icon="share-outline"
        isBusy={isBuilding}
        onPress={() => readyReport && share(readyReport.reportExport)}
        style={{ flexGrow: 2, flexBasis: SHARE_BUTTON_WIDTH * fontScale }}
      />
    </>
  ) : (
    <BottomBarButton label="Retry" icon="refresh-outline" onPress={retry} />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Report" subtitle={inspection.title} />}
      actions={actions}
    >
      {readyReport && failure && failure !== 'cancelled' && (
        <RegenerateFailureNotice failure={failure} onRetry={retry} />
      )}
      {readyReport && <ReportNotices reportExport={readyReport.reportExport} />}
      {hasPreview ? (
        <CoverPreview html={readyReport?.coverHtml ?? null} />
      ) : (
        <ExportFailureState failure={failure ?? 'failed'} />
      )}
      {isBuilding && <ExportProgressCard progressStore={progressStore} onCancel={cancel} />}
      {readyReport && (
        <FileCard
          reportExport={readyReport.reportExport}
          onShowPages={() => showPages(readyReport.reportExport)}
        />
      )}
      {earlierExports.length > 0 && (
        <EarlierRevisions exports={earlierExports} onShare={share} onShowPages={showPages} />
      )}
    </ScrollScreen>
  );
}
