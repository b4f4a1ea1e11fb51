import type { ReactElement } from 'react';

import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useActions } from '../../providers/AppStoreProvider';
import { EmptyInspectionList } from './EmptyInspectionList';
import { InspectionList } from './InspectionList';
import { useFocusedAppState } from './useFocusedAppState';

export function InspectionListScreen(): ReactElement {
  const actions = useActions();
  const { openEditor } = useOpenEditor();
  const isEmpty = useFocusedAppState(
    ({ inspections, loadStatus }) => inspections.length === 0 && loadStatus === 'complete',
  );
  const openNewInspection = (): void => openEditor(() => actions.openNewInspectionEditor());

  return isEmpty ? (
    <EmptyInspectionList onCreate={openNewInspection} />
  ) : (
    <InspectionList onCreate={openNewInspection} />
  );
}
