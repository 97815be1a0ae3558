import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import type { ReminderKind, ReminderSubject } from '../reminders/reminder';
import { selectDraft, selectHasModule, type RootState } from '../store';
import { getDetailRoute } from './getDetailRoute';
import type { StackRoute, TabParamList } from './types';

const LIST_ROUTE_BY_KIND: Record<ReminderKind, StackRoute> = {
  due_actions: ['RecordList', { list: 'open_actions' }],
  new_actions: ['RecordList', { list: 'open_actions' }],
  due_inspections: ['RecordList', { list: 'due_inspections' }],
  new_inspections: ['RecordList', { list: 'due_inspections' }],
  new_approvals: ['RecordList', { list: 'approvals' }],
  unsent_work: ['SyncQueue', undefined],
};

function findTab(kind: ReminderKind, state: RootState): keyof TabParamList | undefined {
  if (kind === 'unsent_work') return 'Sync';
  // Unlike the list of due inspections, the tab also has those that are more than 7 days away.
  if (kind === 'new_inspections' && selectHasModule(state, 'inspections')) return 'Inspections';
  return undefined;
}

function isEditingRecord(
  { name, params }: Route<string>,
  recordId: string,
  state: RootState,
): boolean {
  if (!params) return false;
  if ('draftId' in params)
    return selectDraft(state, String(params.draftId))?.record_id === recordId;
  return ['ActionEdit', 'ReportAnswers'].includes(name) && Object.values(params).includes(recordId);
}

/**
 * The action that opens a reminder's subject, or null when the user is already there. It only ever
 * adds a screen to `routes`, so a form in progress stays as it is, one step back.
 */
export function getReminderNavigation(
  { kind, record }: ReminderSubject,
  routes: Route<string>[],
  state: RootState,
): NavigationAction | null {
  if (record && routes.some((route) => isEditingRecord(route, record.id, state))) return null;

  const tab = record ? undefined : findTab(kind, state);
  if (tab && routes.length <= 1) return CommonActions.navigate('Tabs', { screen: tab });

  const [name, params] = record
    ? getDetailRoute(record.table, record.id)
    : LIST_ROUTE_BY_KIND[kind];
  const topRoute = routes.at(-1);
  const isOpen = topRoute?.name === name && shallowEqual(topRoute.params, params);
  return isOpen ? null : StackActions.push(name, params);
}
