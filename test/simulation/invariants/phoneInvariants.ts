import assert from 'node:assert/strict';
import { inspect } from 'node:util';
import { selectDraftOfKind, selectRecord } from '../../../apps/mobile/src/store';
import { InjectedStorageError } from '../model/faults';
import { isSameOrigin, type ExpectedWrite, type Origin } from '../model/Ledger';
import type { Simulation } from '../model/Simulation';

/** Null while the app is starting, or while that user is not the one signed in. */
function findState({ phones }: Simulation, origin: Origin) {
  const session = phones[origin.phoneIndex]!.getSession();
  return session && isSameOrigin(session.origin, origin) ? session.store.getState() : null;
}

function listUnsentRecords({ ledger, network }: Simulation): ExpectedWrite[] {
  return ledger
    .listRequiredWrites()
    .filter(({ effect, recordId }) => effect.type === 'create' && !network.hasDelivered(recordId));
}

function listUnsentDrafts({ ledger, network }: Simulation) {
  return [...ledger.draftsById]
    .filter(([recordId]) => !network.hasDelivered(recordId))
    .map(([recordId, draft]) => ({ recordId, ...draft }));
}

export function checkNoUnexpectedErrors({ phones, taskErrors }: Simulation): void {
  const loggedErrors = phones.flatMap(({ device }) => device.loggedErrors.splice(0));
  const errors = [
    ...taskErrors,
    ...loggedErrors.filter((error) => !(error instanceof InjectedStorageError)),
  ];
  if (errors.length > 0) assert.fail(inspect(errors[0]));
}

export function checkOneItemInFlight({ phones }: Simulation): void {
  for (const { index, process } of phones) {
    const itemCount = process.countItemsInFlight();
    assert(itemCount <= 1, `phone ${index} has ${itemCount} queue items in flight`);
  }
}

export function checkQueuedRecordsAreVisible(simulation: Simulation): void {
  for (const write of listUnsentRecords(simulation)) {
    const state = findState(simulation, write);
    assert(
      !state || selectRecord(state, write.recordId),
      `queued record ${write.recordId} is neither visible on the phone nor on the server`,
    );
  }
}

/** Equivalent to a kill after every event: what is only in memory would be lost. */
export function checkUnsentWorkIsStored(simulation: Simulation): void {
  const unsentWork = [...listUnsentRecords(simulation), ...listUnsentDrafts(simulation)];
  for (const { phoneIndex, recordId } of unsentWork) {
    const rows = [...simulation.phones[phoneIndex]!.device.durableStore.rows.values()];
    assert(
      rows.some((row) => row.includes(`"record_id":"${recordId}"`)),
      `unsent record ${recordId} is in no stored queue item or draft`,
    );
  }
}

export function checkSavedAnswersAreStored({ ledger, network, phones }: Simulation): void {
  for (const [answerId, { phoneIndex }] of ledger.originByAnswerId) {
    if (network.hasDelivered(answerId)) continue;
    const hasAnswer = (row: string) => row.includes(`"id":"${answerId}"`);
    assert(
      [...phones[phoneIndex]!.device.durableStore.rows.values()].some(hasAnswer) ||
        hasAnswer(JSON.stringify([...ledger.discardedItems])),
      `saved answer ${answerId} is in no stored queue item or draft`,
    );
  }
}

export function checkSavedDraftsAreIntact(simulation: Simulation): void {
  for (const expectedDraft of listUnsentDrafts(simulation)) {
    const { recordId, title, mediaIds } = expectedDraft;
    const state = findState(simulation, expectedDraft);
    // A kill during Submit or Edit as draft can leave the report in the queue instead.
    if (!state || selectRecord(state, recordId)) continue;
    const draft = selectDraftOfKind(state, recordId, 'new_report');
    assert(draft, `saved draft ${recordId} is not a draft, not queued and not on the server`);
    assert.equal(draft.values.title, title);
    for (const mediaId of mediaIds) {
      assert(
        draft.media.some(({ id }) => id === mediaId),
        `draft ${recordId} lost media ${mediaId}`,
      );
    }
  }
}

export function checkDraftFilesExist({ phones }: Simulation): void {
  for (const phone of phones) {
    const drafts = Object.values(phone.getSession()?.store.getState().drafts.entities ?? {});
    for (const { id, media } of drafts) {
      for (const { relative_path } of media) {
        assert(
          phone.device.files.documents.has(relative_path),
          `draft ${id} refers to the deleted file ${relative_path}`,
        );
      }
    }
  }
}
