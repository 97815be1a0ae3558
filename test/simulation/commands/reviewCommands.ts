import { canTransition, countOpenActions, REPORT_TRANSITIONS } from '@toeboard/shared';
import fc from 'fast-check';
import {
  resubmitReportDraft,
  selectLinkedActions,
  selectReport,
  startReportEditDraft,
} from '../../../apps/mobile/src/store';
import { defineRecordCommand, type CommandGenerator, type SessionContext } from './Command';
import { recordWrites } from './outcomes';
import { listWritableIds, sendTransition, startNewDraft } from './records';

type TransitionName = keyof typeof REPORT_TRANSITIONS;

function listReportIds(context: SessionContext, transition: TransitionName): string[] {
  return listWritableIds(context, 'reports', (user, report) =>
    canTransition(user, report, REPORT_TRANSITIONS[transition]),
  ).filter(
    (id) =>
      transition !== 'close' || countOpenActions(selectLinkedActions(context.state, id)) === 0,
  );
}

function defineReviewCommand(transition: TransitionName, weight: number): CommandGenerator {
  return defineRecordCommand(
    {
      name: `${transition}Report`,
      weight,
      parameters: { tapCount: fc.constantFrom(1, 2) },
      listRecordIds: (context) => listReportIds(context, transition),
    },
    (context, recordId, { tapCount }) =>
      sendTransition(context, recordId, {
        transition,
        tapCount,
        hasReason: transition === 'reject',
      }),
  );
}

const resubmitReport = defineRecordCommand(
  {
    name: 'resubmitReport',
    weight: 10,
    parameters: {},
    listRecordIds: (context) => listReportIds(context, 'resubmit'),
  },
  async (context, recordId) => {
    const report = selectReport(context.state, recordId)!;
    const statusVersion = report.status_version;
    const draftId = startNewDraft(context, startReportEditDraft(report));
    const uniqueField = 'answers.immediate_action';
    const text = `Correction ${context.ledger.generateUniqueNumber()}`;
    const answers = { ...report.answers, immediate_action: text };
    await recordWrites(
      context,
      [
        { recordId, effect: { type: 'update', values: { [uniqueField]: text }, uniqueField } },
        { recordId, effect: { type: 'transition', transition: 'resubmit', statusVersion } },
      ],
      resubmitReportDraft(draftId, { answers, status_version: statusVersion }),
    );
  },
);

export const REVIEW_COMMANDS = [
  defineReviewCommand('approve', 30),
  defineReviewCommand('reject', 16),
  defineReviewCommand('close', 6),
  resubmitReport,
];
