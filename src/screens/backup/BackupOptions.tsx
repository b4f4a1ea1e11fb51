import { useMemo, type ReactElement, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ContentCells } from '../../components/backup/ContentCells';
import { BottomBarButton } from '../../components/BottomBarButton';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Notice } from '../../components/Notice';
import { formatSpaceRequest, type ProblemText } from '../../components/problemTexts';
import { ScrollScreen } from '../../components/ScrollScreen';
import {
  countContents,
  selectInspections,
  type BackupScope,
} from '../../domain/backup/backupScope';
import { useAppState } from '../../providers/AppStoreProvider';
import type { BackupFailure } from '../../storage/backup/backupErrors';

interface BackupOptionsProps {
  header: ReactNode;
  scope: BackupScope;
  failure: BackupFailure | null;
  onStart: () => void;
  /** The controls that set `scope`. */
  children: ReactNode;
}

function getFailureText(failure: BackupFailure, scope: BackupScope): ProblemText {
  if (failure.reason !== 'storageFull') {
    return { title: 'Could not create the backup', message: 'Nothing is lost. Try again.' };
  }
  const alternative =
    scope.kind === 'inspection' ? 'then try again' : 'or back up a shorter date range';
  return {
    title: 'Not enough storage',
    message: `${formatSpaceRequest(failure.missingByteCount)} on the phone, ${alternative}.`,
  };
}

export function BackupOptions({
  header,
  scope,
  failure,
  onStart,
  children,
}: BackupOptionsProps): ReactElement {
  const inspections = useAppState((state) => state.inspections);
  const isLoaded = useAppState((state) => state.loadStatus === 'complete');
  const counts = useMemo(
    () => countContents(selectInspections(inspections, scope)),
    [inspections, scope],
  );
  const isRangeEmpty = isLoaded && scope.kind === 'dateRange' && counts.inspectionCount === 0;

  return (
    <ScrollScreen
      header={header}
      actions={
        <BottomBarButton
          label="Create backup"
          icon="archive-outline"
          isDisabled={isRangeEmpty}
          onPress={onStart}
        />
      }
    >
      {failure && <Notice isAlert tone="critical" {...getFailureText(failure, scope)} />}
      {children}
      {isRangeEmpty && <Notice isAlert message="No inspection has a date in this range." />}
      <Card>
        <CardHeader title="In this backup" />
        <ContentCells counts={counts} />
        <AppText variant="caption" tone="secondary">
          One file, with your settings. Restore it in Lotmark on this phone or another.
        </AppText>
      </Card>
      <Notice
        tone="primary"
        icon="lock-open-outline"
        message="The file has no password. Anyone who has it can see these inspections and photos."
      />
    </ScrollScreen>
  );
}
