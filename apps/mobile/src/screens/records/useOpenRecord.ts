import { useNavigation } from '@react-navigation/native';
import type { TableRecord } from '@toeboard/shared';
import { getDetailRoute } from '../../navigation/getDetailRoute';

/** Returns a function that opens the detail screen of any record. */
export function useOpenRecord(): (tableRecord: TableRecord) => void {
  const navigation = useNavigation();
  return ({ table, record }) => navigation.navigate(...getDetailRoute(table, record.id));
}
