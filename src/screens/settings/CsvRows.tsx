import { Fragment, useState, type ReactElement } from 'react';

import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SHARE_PROBLEM_TEXTS } from '../../components/problemTexts';
import { Spinner } from '../../components/Spinner';
import type { CsvTableName } from '../../domain/csv/csvTables';
import { formatCount } from '../../domain/text/numbers';
import { useCancellableJob } from '../../hooks/useCancellableJob';
import { useActions, useAppState } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';

const TABLES = [
  { name: 'inspections', icon: 'grid-outline', subtitle: 'Plan, counts and verdict, for Excel' },
  { name: 'defects', icon: 'list-outline', subtitle: 'One row for each defect' },
] as const;

export function CsvRows(): ReactElement {
  const actions = useActions();
  const { showMessage } = useDialog();
  const { runJob } = useCancellableJob();
  const isEmpty = useAppState((state) => state.inspections.length === 0);
  const unreadableCount = useAppState((state) => state.unreadableInspectionIds.length);
  const [busyTableName, setBusyTableName] = useState<CsvTableName | null>(null);

  async function shareCsv(tableName: CsvTableName): Promise<void> {
    setBusyTableName(tableName);
    const problem = SHARE_PROBLEM_TEXTS[await actions.shareCsv(tableName)];
    setBusyTableName(null);
    if (problem) void showMessage(problem);
  }

  function getSubtitle(description: string): string {
    if (isEmpty) return 'No inspections yet';
    if (unreadableCount === 0) return description;
    return `Leaves out ${formatCount(unreadableCount, 'inspection')} that could not be read`;
  }

  return (
    <>
      {TABLES.map(({ name, icon, subtitle }) => (
        <Fragment key={name}>
          <Divider />
          <ListRow
            icon={icon}
            title={`Export ${name} as CSV`}
            subtitle={getSubtitle(subtitle)}
            hasChevron={false}
            isDisabled={isEmpty}
            onPress={() => runJob(() => shareCsv(name))}
            trailing={
              busyTableName === name ? (
                <Spinner label="Exporting" />
              ) : (
                <Icon name="share-outline" size={18} tone="secondary" />
              )
            }
          />
        </Fragment>
      ))}
    </>
  );
}
