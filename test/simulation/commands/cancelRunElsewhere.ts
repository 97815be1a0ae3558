import { ApiError, type InspectionCancellation } from '@toeboard/shared';
import { selectQueueItems, selectUnfinishedRuns } from '../../../apps/mobile/src/store';
import { EXTERNAL_TIMESTAMP } from '../initialRecords';
import { defineSessionCommand } from './Command';

const CANCELLATION: InspectionCancellation = {
  table: 'inspections',
  transition: 'cancel',
  status_version: 0,
  reason: 'Scaffold removed',
  transitioned_at: EXTERNAL_TIMESTAMP,
};

/** Cancels the inspection of an unsent run through the API. Another phone rarely does so in time. */
export const cancelRunElsewhere = defineSessionCommand(
  { name: 'cancelRunElsewhere', weight: 10, parameters: {} },
  async ({ simulation, state }) => {
    const completions = selectQueueItems(state).filter(
      (item) => item.op === 'transition' && 'answers' in item.payload,
    );
    const id = [...completions, ...selectUnfinishedRuns(state)][0]?.record_id;
    if (!id) return false;
    const { client, credentialsByRole } = simulation.tenant;
    const { access_token: accessToken } = await client.signIn(credentialsByRole.office);
    try {
      await client.transitionRecord({ id, body: CANCELLATION }, { accessToken });
      return true;
    } catch (error) {
      // The inspection has not arrived yet, or is no longer planned.
      if (error instanceof ApiError && [404, 409].includes(error.status)) return false;
      throw error;
    }
  },
);
