import { formatReference, type Report } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks';
import { selectRecordQueueItems, selectReport } from '../../store';
import type { QueueItem } from '../../sync/queueItem';
import { selectIsRecordReceived, selectRecordActiveItem } from './queueCardSelectors';

export interface QueuedRecord {
  id: string;
  title: string;
  /** Undefined when only uploads remain and the server's copy is not cached. */
  report: Report | undefined;
  items: QueueItem[];
  activeItem: QueueItem | undefined;
  isReceived: boolean;
}

export function useQueuedRecord(id: string): QueuedRecord {
  const { t } = useTranslation();
  const report = useAppSelector((state) => selectReport(state, id));
  const items = useAppSelector((state) => selectRecordQueueItems(state, id), shallowEqual);
  const activeItem = useAppSelector((state) => selectRecordActiveItem(state, id));
  const isReceived = useAppSelector((state) => selectIsRecordReceived(state, id));
  const title = report?.title ?? t('sync.card.fallbackTitle', { reference: formatReference(id) });
  return { id, title, report, items, activeItem, isReceived };
}
