import { MODULE_BY_TABLE, recordTableSchema, type RecordTable } from '@toeboard/shared';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../hooks';
import { selectHasModule, type RootState } from '../../../store';
import type { RecordFilter } from '../recordFilter';
import { buildServerSearch, type ServerSearch } from './serverSearch';

function selectAllowedTables(state: RootState): RecordTable[] {
  return recordTableSchema.options.filter((table) =>
    selectHasModule(state, MODULE_BY_TABLE[table]),
  );
}

export function useServerSearch(filter: RecordFilter): ServerSearch {
  return buildServerSearch(filter, useAppSelector(selectAllowedTables, shallowEqual));
}
