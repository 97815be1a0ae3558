import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Inspection } from '@toeboard/shared';
import { shallowEqual } from 'react-redux';
import {
  getDueGroup,
  selectCompletedInspections,
  selectPlannedInspections,
  selectRecentlyCancelledInspections,
  selectRefusedRuns,
  selectRunConflict,
  selectUnfinishedRuns,
  selectUser,
  type DueGroup,
  type InspectionRunDraft,
  type RefusedRun,
  type RootState,
} from '../../../store';
import type { ListScope } from '../../filters/listScope';

type Section = DueGroup | 'attention' | 'unfinished' | 'cancelled' | 'completed';

export type InspectionRow = { id: string } & (
  | { type: 'heading'; section: Section; rowCount: number }
  | { type: 'inspection'; inspection: Inspection }
  | { type: 'run'; run: InspectionRunDraft }
  | { type: 'refused_run'; refusedRun: RefusedRun }
);

const DUE_GROUPS: DueGroup[] = ['overdue', 'today', 'soon', 'later'];

/** Older completed and cancelled inspections are in My records. */
const RECENT_ROW_COUNT = 5;

function buildSection(section: Section, rows: InspectionRow[]): InspectionRow[] {
  if (rows.length === 0) return [];
  return [{ type: 'heading', id: section, section, rowCount: rows.length }, ...rows];
}

function buildInspectionRow(inspection: Inspection): InspectionRow {
  return { type: 'inspection', id: inspection.id, inspection };
}

function buildRunRow(run: InspectionRunDraft): InspectionRow {
  return { type: 'run', id: `run/${run.id}`, run };
}

function buildRefusedRunRow(refusedRun: RefusedRun): InspectionRow {
  return { type: 'refused_run', id: refusedRun.completionItem.id, refusedRun };
}

const selectConflictingRuns = lruMemoize(
  (state: RootState) =>
    selectUnfinishedRuns(state).filter((run) => selectRunConflict(state, run.id) !== null),
  { resultEqualityCheck: shallowEqual },
);

export const selectInspectionRows = createSelector(
  [
    selectPlannedInspections,
    (state: RootState, _scope: ListScope, today: string) =>
      selectRecentlyCancelledInspections(state, today),
    selectCompletedInspections,
    selectUnfinishedRuns,
    selectConflictingRuns,
    selectRefusedRuns,
    selectUser,
    (_state: RootState, scope: ListScope) => scope,
    (_state: RootState, _scope: ListScope, today: string) => today,
  ],
  (
    plannedInspections,
    cancelledInspections,
    completedInspections,
    runs,
    conflictingRuns,
    refusedRuns,
    user,
    scope,
    today,
  ) => {
    const isOwn = (inspection: Inspection): boolean => inspection.assignee_id === user.id;
    const isInScope = (inspection: Inspection): boolean =>
      scope === 'everyone' || isOwn(inspection);
    const ownPlannedIds = new Set(plannedInspections.filter(isOwn).map(({ id }) => id));
    // A planned inspection's card shows its run, so only the other runs need a row.
    const standaloneRuns = runs.filter(
      (run) => !conflictingRuns.includes(run) && !ownPlannedIds.has(run.record_id),
    );
    const attentionIds = new Set([
      ...conflictingRuns.map((run) => run.record_id),
      ...refusedRuns.map(({ result }) => result.id),
    ]);

    function buildDueSection(group: DueGroup): InspectionRow[] {
      const inspections = plannedInspections
        .filter(isInScope)
        .filter((inspection) => getDueGroup(inspection, today) === group);
      return buildSection(group, inspections.map(buildInspectionRow));
    }

    function buildRecentSection(section: Section, inspections: Inspection[]): InspectionRow[] {
      const recentInspections = inspections.filter(isInScope).slice(0, RECENT_ROW_COUNT);
      return buildSection(section, recentInspections.map(buildInspectionRow));
    }

    return [
      ...buildSection('attention', [
        ...refusedRuns.map(buildRefusedRunRow),
        ...conflictingRuns.map(buildRunRow),
      ]),
      ...buildSection('unfinished', standaloneRuns.map(buildRunRow)),
      ...DUE_GROUPS.flatMap(buildDueSection),
      ...buildRecentSection(
        'cancelled',
        cancelledInspections.filter(({ id }) => !attentionIds.has(id)),
      ),
      ...buildRecentSection('completed', completedInspections),
    ];
  },
);
