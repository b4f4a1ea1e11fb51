import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { CheckResultBadge } from '../../../components/CheckResultBadge';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { formatCheckFindings } from '../../../domain/checks/checkText';
import type { Inspection } from '../../../domain/inspection/inspection';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useActions } from '../../../providers/AppStoreProvider';
import { spacing } from '../../../theme';
import { CartonCard } from './CartonCard';
import { EmptyCartonCard } from './EmptyCartonCard';

export function ChecksSection({ inspection }: { inspection: Inspection }): ReactElement {
  const navigation = useNavigation();
  const { openCheckEditor } = useActions();
  const { openEditor } = useOpenEditor();
  const { id: inspectionId, status, checks, cartonSample } = inspection;

  function openCheck(checkId: string): void {
    if (status === 'draft') openEditor(() => openCheckEditor(inspectionId, checkId));
    else navigation.navigate('CheckEditor', { inspectionId, checkId });
  }

  return (
    <View style={styles.section}>
      {cartonSample && <CartonCard inspection={inspection} sample={cartonSample} />}
      {!cartonSample && status === 'draft' && <EmptyCartonCard inspectionId={inspectionId} />}
      <Card isFlush>
        {checks.map((check, index) => (
          <Fragment key={check.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={check.name}
              subtitle={formatCheckFindings(check)}
              trailing={<CheckResultBadge result={check.result} />}
              onPress={() => openCheck(check.id)}
            />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
