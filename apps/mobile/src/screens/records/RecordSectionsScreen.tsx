import { StackActions, useNavigation } from '@react-navigation/native';
import type { TableRecord } from '@toeboard/shared';
import type { ComponentProps, ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../components';
import { CardList } from './CardList';
import { EmptyRecordList } from './EmptyRecordList';
import { ListHeading } from './ListHeading';
import { RecordListNotices } from './RecordListNotices';
import { TableRecordCard } from './TableRecordCard';

interface RecordSection {
  heading?: string;
  records: TableRecord[];
}

interface RecordSectionsScreenProps {
  title: string;
  /** A section with no records is omitted. */
  sections: RecordSection[];
  emptyState: ComponentProps<typeof EmptyRecordList>;
  footer?: ReactElement;
}

type Row =
  | { id: string; type: 'heading'; heading: string; count: number }
  | { id: string; type: TableRecord['table']; tableRecord: TableRecord };

function listSectionRows({ heading, records }: RecordSection): Row[] {
  const rows = records.map((tableRecord): Row => ({
    id: tableRecord.record.id,
    type: tableRecord.table,
    tableRecord,
  }));
  if (heading === undefined || rows.length === 0) return rows;
  return [{ id: heading, type: 'heading', heading, count: rows.length }, ...rows];
}

function renderRow(row: Row): ReactElement {
  if (row.type !== 'heading') return <TableRecordCard {...row.tableRecord} />;
  return <ListHeading title={row.heading} count={row.count} />;
}

export function RecordSectionsScreen({
  title,
  sections,
  emptyState,
  footer,
}: RecordSectionsScreenProps): ReactElement {
  const navigation = useNavigation();

  function openQueue(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sync' }));
  }

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={footer}
      isScrollable={false}
    >
      <CardList
        rows={sections.flatMap(listSectionRows)}
        renderRow={renderRow}
        header={<RecordListNotices onOpenQueue={openQueue} />}
        emptyState={<EmptyRecordList {...emptyState} />}
      />
    </Screen>
  );
}
