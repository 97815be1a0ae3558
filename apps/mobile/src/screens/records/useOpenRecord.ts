import { useNavigation } from '@react-navigation/native';
import type { TableRecord } from '@toeboard/shared';

/** Returns a function that opens the detail screen of any record. */
export function useOpenRecord(): (tableRecord: TableRecord) => void {
  const navigation = useNavigation();
  return function openRecord({ table, record }) {
    switch (table) {
      case 'reports':
        return navigation.navigate('ReportDetail', { reportId: record.id });
      case 'corrective_actions':
        return navigation.navigate('ActionDetail', { actionId: record.id });
      case 'inspections':
        return navigation.navigate('InspectionDetail', { inspectionId: record.id });
    }
  };
}
