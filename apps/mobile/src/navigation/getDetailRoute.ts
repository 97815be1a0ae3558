import type { RecordTable } from '@toeboard/shared';
import type { StackRoute } from './types';

export function getDetailRoute(
  table: RecordTable,
  recordId: string,
): StackRoute<'ReportDetail' | 'ActionDetail' | 'InspectionDetail'> {
  switch (table) {
    case 'reports':
      return ['ReportDetail', { reportId: recordId }];
    case 'corrective_actions':
      return ['ActionDetail', { actionId: recordId }];
    case 'inspections':
      return ['InspectionDetail', { inspectionId: recordId }];
  }
}
