import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { AppText, Divider } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectHasRefusedWrite, selectSitesById } from '../../../store';
import { isItemInConflict } from '../../../sync/retryPolicy';
import { MediaGallery } from '../../media';
import { RecordSummaryCard } from '../../records/RecordSummaryCard';
import { UnsentContent } from '../../sync/UnsentContent';
import { useQueuedRecord } from '../../sync/useQueuedRecord';
import { ActionStatusChip } from '../ActionStatusChip';
import { ReasonNotice } from '../ReasonNotice';
import { partitionActionMedia } from './actionCompletion';
import { OwnerAndDueDate } from './OwnerAndDueDate';
import { UnsentCompletionNotice } from './UnsentCompletionNotice';

/** What the user wrote in a refused change. The notice of a conflict already quotes it. */
function RefusedContent({ actionId }: { actionId: string }): ReactElement | null {
  const queuedRecord = useQueuedRecord(actionId);
  const isRefused = useAppSelector((state) => selectHasRefusedWrite(state, actionId));
  if (!isRefused || queuedRecord.items.some(isItemInConflict)) return null;
  return <UnsentContent record={queuedRecord} />;
}

export function ActionSummaryCard({ action }: { action: CorrectiveAction }): ReactElement {
  const sitesById = useAppSelector(selectSitesById);
  return (
    <RecordSummaryCard
      recordId={action.id}
      statusChip={<ActionStatusChip status={action.status} />}
      title={action.title}
      details={action.site_id === null ? undefined : sitesById.get(action.site_id)?.name}
    >
      <RefusedContent actionId={action.id} />
      <ReasonNotice action={action} />
      <UnsentCompletionNotice actionId={action.id} />
      {action.description !== '' && <AppText selectable>{action.description}</AppText>}
      <MediaGallery media={partitionActionMedia(action).generalMedia} />
      <Divider />
      <OwnerAndDueDate action={action} />
    </RecordSummaryCard>
  );
}
