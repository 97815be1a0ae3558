import { createSelector } from '@reduxjs/toolkit';
import { isAwaitingApprovalBy } from '@toeboard/shared';
import { selectRecords } from './recordSelectors';
import { selectUser } from './sessionSelectors';

// A Dashboard count and the list that it opens share one selector, so they always agree.

export const selectMyOpenActions = createSelector([selectRecords, selectUser], (records, user) =>
  records
    .filter((tableRecord) => tableRecord.table === 'corrective_actions')
    .filter(({ record }) => record.owner_id === user.id && record.status !== 'closed'),
);

export const selectReportsToReview = createSelector([selectRecords, selectUser], (records, user) =>
  records
    .filter((tableRecord) => tableRecord.table === 'reports')
    .filter(({ record }) => isAwaitingApprovalBy(user, record)),
);
