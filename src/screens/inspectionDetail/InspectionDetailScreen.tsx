import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Screen } from '../../components/Screen';
import type { Inspection } from '../../domain/inspection/inspection';
import type { RootScreenProps } from '../../navigation/routes';
import { useInspection } from '../../providers/AppStoreProvider';
import { DetailActions } from './DetailActions';
import { DetailHeader } from './DetailHeader';
import { DetailList } from './DetailList';
import type { DetailSection } from './SectionTabs';
import { useVerdictFeedback } from './useVerdictFeedback';

function InspectionDetail({ inspection }: { inspection: Inspection }): ReactElement {
  const [section, setSection] = useState<DetailSection>('defects');
  useVerdictFeedback(inspection);
  return (
    <Screen
      header={<DetailHeader inspection={inspection} />}
      footer={
        <BottomBar>
          <DetailActions inspection={inspection} section={section} />
        </BottomBar>
      }
    >
      <DetailList inspection={inspection} section={section} onSectionChange={setSection} />
    </Screen>
  );
}

export function InspectionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'InspectionDetail'>): ReactElement {
  const inspection = useInspection(route.params.inspectionId);
  const isDeleted = inspection === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  return inspection ? <InspectionDetail inspection={inspection} /> : <Screen>{null}</Screen>;
}
