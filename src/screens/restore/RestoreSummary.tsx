import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ContentCells } from '../../components/backup/ContentCells';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon, type IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { countContents } from '../../domain/backup/backupScope';
import { formatDate, formatTime } from '../../domain/text/dates';
import { formatCount } from '../../domain/text/numbers';
import type { RestorePreview } from '../../store/actions/restoreActions';
import { spacing } from '../../theme';
import { formatSettingNames } from './restoreTexts';

interface RestoreSummaryProps {
  preview: RestorePreview;
  keepBothIds: ReadonlySet<string>;
}

function Detail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={18} tone="secondary" />
      <AppText variant="caption" tone="secondary" style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

export function RestoreSummary({ preview, keepBothIds }: RestoreSummaryProps): ReactElement {
  const { createdAt, additions, conflicts, presentCount, missingFileCount } = preview;
  const copiedConflicts = conflicts.filter(({ inspection }) => keepBothIds.has(inspection.id));
  const counts = countContents(
    [...additions, ...copiedConflicts].map(({ inspection }) => inspection),
  );
  const settingNames = formatSettingNames(preview.settings);
  const repairedCount = preview.repairedFilePaths.length;
  useAnnouncement('The backup is checked. Review what will be added.');

  return (
    <View style={styles.summary}>
      <Card>
        <CardHeader title="Will be added" />
        <ContentCells counts={counts} />
        <Detail
          icon="shield-checkmark-outline"
          text={`Intact backup of ${formatDate(createdAt)}, ${formatTime(createdAt)}.`}
        />
        {settingNames !== '' && (
          <Detail icon="settings-outline" text={`Settings: ${settingNames}.`} />
        )}
        {repairedCount > 0 && (
          <Detail
            icon="images-outline"
            text={`${formatCount(repairedCount, 'photo or report', 'photos or reports')} that this phone has lost will be put back.`}
          />
        )}
        {presentCount > 0 && (
          <Detail
            icon="checkmark-done-outline"
            text={`${formatCount(presentCount, 'inspection is', 'inspections are')} already on this phone.`}
          />
        )}
      </Card>
      {conflicts.length > 0 && (
        <Notice
          tone="primary"
          icon="git-compare-outline"
          message={`${formatCount(conflicts.length, 'inspection differs', 'inspections differ')} from the backup. Choose below what to keep.`}
        />
      )}
      {missingFileCount > 0 && (
        <Notice
          message={`${formatCount(missingFileCount, 'photo or report was', 'photos or reports were')} already missing when this backup was made.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  detail: { flexDirection: 'row', gap: spacing.sm },
  detailText: { flex: 1 },
});
