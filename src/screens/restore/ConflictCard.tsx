import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VerdictBadge } from '../../components/VerdictBadge';
import { getAllPhotos, type Inspection } from '../../domain/inspection/inspection';
import { getVerdict } from '../../domain/inspection/verdict';
import { formatDate, formatTime } from '../../domain/text/dates';
import { formatCount, formatNumber } from '../../domain/text/numbers';
import type { RestoreConflict } from '../../storage/backup/restorePlanner';
import { spacing } from '../../theme';

const CHOICES = [
  { value: 'phone', label: 'Keep the phone’s' },
  { value: 'both', label: 'Keep both' },
] as const;

interface ConflictCardProps {
  conflict: RestoreConflict;
  keepsBoth: boolean;
  onChange: (keepsBoth: boolean) => void;
}

interface VersionProps {
  label: string;
  /** Null if the record could not be read. */
  inspection: Inspection | null;
}

function describeVersion(inspection: Inspection): string {
  const { exports, updatedAt } = inspection;
  const classCounts = getVerdict(inspection).classResults.map(
    ({ count, severity }) => `${formatNumber(count)} ${severity}`,
  );
  return [
    classCounts.join(' · '),
    `${formatCount(getAllPhotos(inspection).length, 'photo')} · ${formatCount(exports.length, 'report')}`,
    `Changed ${formatDate(updatedAt)}, ${formatTime(updatedAt)}`,
  ].join('\n');
}

function Version({ label, inspection }: VersionProps): ReactElement {
  return (
    <View accessible>
      <View style={styles.versionHeading}>
        <AppText weight="semibold">{label}</AppText>
        {inspection && <VerdictBadge outcome={getVerdict(inspection).outcome} />}
      </View>
      <AppText variant="caption" tone="secondary">
        {inspection ? describeVersion(inspection) : 'Could not be read'}
      </AppText>
    </View>
  );
}

export function ConflictCard({ conflict, keepsBoth, onChange }: ConflictCardProps): ReactElement {
  const { inspection, phoneInspection } = conflict;
  const { title } = phoneInspection ?? inspection;
  return (
    <Card>
      <AppText role="heading" variant="heading" numberOfLines={3}>
        {title}
      </AppText>
      <Divider />
      <Version label="On this phone" inspection={phoneInspection} />
      <Divider />
      <Version label="In the backup" inspection={inspection} />
      <SegmentedControl
        label={`Version to keep of ${title}`}
        options={CHOICES}
        value={keepsBoth ? 'both' : 'phone'}
        onChange={(choice) => onChange(choice === 'both')}
      />
      {keepsBoth && (
        <AppText variant="caption" tone="secondary">
          The backup’s version is added as a restored copy, with its own report number and photos.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  versionHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
