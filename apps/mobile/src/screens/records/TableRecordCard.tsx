import type { TableRecord } from '@toeboard/shared';
import { memo, type ReactElement } from 'react';
import { ActionCard } from '../actions';
import { InspectionCard } from '../inspections';
import { ReportCard } from './ReportCard';

/** The list row of any submitted record. */
export const TableRecordCard = memo(function TableRecordCard({
  table,
  record,
}: TableRecord): ReactElement {
  switch (table) {
    case 'reports':
      return <ReportCard report={record} />;
    case 'corrective_actions':
      return <ActionCard action={record} />;
    case 'inspections':
      return <InspectionCard inspection={record} />;
  }
});
