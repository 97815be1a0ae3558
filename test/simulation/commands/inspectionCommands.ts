import {
  addDays,
  canEditInspection,
  canTransition,
  INSPECTION_TRANSITIONS,
} from '@toeboard/shared';
import fc from 'fast-check';
import {
  enqueueUpdate,
  selectConfig,
  selectRefusedRun,
  selectRefusedRuns,
  selectUnfinishedRun,
  selectUnfinishedRuns,
  selectInspection,
  sendAsAdHoc,
  startAdHocRun,
  startInspectionRun,
} from '../../../apps/mobile/src/store';
import { DUE_DATE } from '../backends/tenantFile';
import {
  defineRecordCommand,
  defineSessionCommand,
  startRecordTask,
  type SessionContext,
} from './Command';
import { continueRun, isRunSent } from './inspectionRun';
import { catchStorageFailure, recordWrites } from './outcomes';
import { getUserId, listWritableIds, sendTransition } from './records';
import { roleArbitrary } from './sessionCommands';

const planArbitrary = fc.record({
  result: fc.constantFrom('pass', 'na', 'fail'),
  hasPhoto: fc.boolean(),
});

const RUN_PARAMETERS = {
  plans: fc.array(planArbitrary, { minLength: 1, maxLength: 2 }),
  tapCount: fc.constantFrom(1, 2),
};

function listInspectionIds(context: SessionContext, transition: 'complete' | 'cancel'): string[] {
  return listWritableIds(context, 'inspections', (user, inspection) =>
    canTransition(user, inspection, INSPECTION_TRANSITIONS[transition]),
  );
}

const startScheduledRun = defineRecordCommand(
  {
    name: 'startScheduledRun',
    weight: 16,
    parameters: RUN_PARAMETERS,
    listRecordIds: (context) =>
      listInspectionIds(context, 'complete').filter(
        (id) => !selectUnfinishedRun(context.state, id),
      ),
  },
  (context, inspectionId, parameters) => {
    const command = startInspectionRun(selectInspection(context.state, inspectionId)!);
    return continueRun(context, context.store.dispatch(command), parameters);
  },
);

const startAdHoc = defineSessionCommand(
  { name: 'startAdHocRun', weight: 3, parameters: RUN_PARAMETERS },
  (context, parameters) => {
    const config = selectConfig(context.state);
    if (!config) return false;
    const target = { checklist_id: config.checklists[0]!.id, site_id: config.sites[0]!.id };
    const runId = context.store.dispatch(startAdHocRun(target));
    startRecordTask(context, runId, continueRun(context, runId, parameters));
    return true;
  },
);

const resumeRun = defineRecordCommand(
  {
    name: 'resumeRun',
    weight: 24,
    parameters: RUN_PARAMETERS,
    listRecordIds: (context) =>
      selectUnfinishedRuns(context.state)
        .filter(({ id }) => selectConfig(context.state) && !isRunSent(context, id))
        .map((run) => run.record_id),
  },
  (context, inspectionId, parameters) =>
    continueRun(context, selectUnfinishedRun(context.state, inspectionId)!.id, parameters),
);

const convertRefusedRun = defineRecordCommand(
  {
    name: 'sendAsAdHoc',
    weight: 50,
    parameters: {},
    listRecordIds: ({ state }) => selectRefusedRuns(state).map(({ result }) => result.id),
  },
  async ({ simulation, state, store }, inspectionId) => {
    const { conflict } = selectRefusedRun(state, inspectionId)!;
    if (await catchStorageFailure(store.dispatch(sendAsAdHoc(inspectionId)))) {
      simulation.statistics.countOutcome(`ad hoc after refusal, during faults: ${conflict}`);
    }
  },
);

const reassignInspection = defineRecordCommand(
  {
    name: 'reassignInspection',
    weight: 14,
    parameters: { assigneeRole: roleArbitrary },
    listRecordIds: (context) => listWritableIds(context, 'inspections', canEditInspection),
  },
  async (context, recordId, { assigneeRole }) => {
    const values = {
      assignee_id: getUserId(context, assigneeRole),
      scheduled_for: addDays(DUE_DATE, context.ledger.generateUniqueNumber()),
    };
    await recordWrites(
      context,
      [{ recordId, effect: { type: 'update', values, uniqueField: 'scheduled_for' } }],
      enqueueUpdate({ table: 'inspections', id: recordId, fields: values }),
    );
  },
);

const cancelInspection = defineRecordCommand(
  {
    name: 'cancelInspection',
    weight: 6,
    parameters: {},
    listRecordIds: (context) => listInspectionIds(context, 'cancel'),
  },
  (context, recordId) =>
    sendTransition(context, recordId, { transition: 'cancel', hasReason: true, tapCount: 1 }),
);

export const INSPECTION_COMMANDS = [
  startScheduledRun,
  startAdHoc,
  resumeRun,
  convertRefusedRun,
  reassignInspection,
  cancelInspection,
];
