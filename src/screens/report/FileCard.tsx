import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ReportExport } from '../../domain/inspection/reportExport';
import { useServices } from '../../providers/ServicesProvider';
import { radius, sizes, useTheme } from '../../theme';
import { formatFileSummary } from './fileSummary';

interface FileCardProps {
  reportExport: ReportExport;
  onShowPages: () => void;
}

export function FileCard({ reportExport, onShowPages }: FileCardProps): ReactElement {
  const { clock } = useServices();
  const { tones } = useTheme();
  const summary = formatFileSummary(reportExport, clock.getNow());
  useAnnouncement(`The PDF is ready. ${summary}`);
  return (
    <Card isFlush>
      <ListRow
        title={reportExport.fileName}
        subtitle={summary}
        leading={
          <View style={[styles.icon, { backgroundColor: tones.critical.tint }]}>
            <Icon name="document-text" size={22} tone="critical" />
          </View>
        }
      />
      <Divider />
      <ListRow title="View all pages" accessibilityLabel="View all pages" onPress={onShowPages} />
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
