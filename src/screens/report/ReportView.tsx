import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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

/** At 100% text. With less room than this, the two buttons stack. */
const MIN_BUTTON_WIDTH = 144;

interface ReportViewProps {
  inspection: Inspection;
  contentHash: string;
}

export function ReportView({ inspection, contentHash }: ReportViewProps): ReactElement {
  const { status, progressStore, report, regenerate, retry, cancel } = useReportExport(
    inspection.id,
  );
  const { share, showPages } = useReportFile();
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * useFontScale() }];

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
      <Button
        label="Regenerate"
        icon="refresh-outline"
        variant="outlined"
        size="main"
        isDisabled={isBuilding}
        onPress={regenerate}
        style={buttonStyle}
      />
      <Button
        label={isBuilding ? 'Preparing' : 'Share'}
        icon="share-outline"
        isBusy={isBuilding}
        onPress={() => readyReport && share(readyReport.reportExport)}
        style={buttonStyle}
      />
    </>
  ) : (
    <Button label="Retry" icon="refresh-outline" onPress={retry} style={styles.button} />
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

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
