import type { TableRecord } from '@toeboard/shared';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useRecordTitles } from '../../hooks';
import { selectConfig, selectRecord, selectRecordQueueItems } from '../../store';
import type { QueueItem } from '../../sync/queueItem';
import { getAnswerLabels, type AnswerLabels } from './fieldLabels';
import { selectRecordActiveItem, selectServerCopy } from './queueCardSelectors';

export interface QueuedRecord {
  id: string;
  title: string;
  /** The record as screens show it. Undefined when it is neither cached nor created by `items`. */
  tableRecord: TableRecord | undefined;
  serverCopy: TableRecord | undefined;
  items: QueueItem[];
  activeItem: QueueItem | undefined;
  answerLabels: AnswerLabels;
}

export function useQueuedRecord(id: string): QueuedRecord {
  const title = useRecordTitles().getRecordTitle(id);
  const config = useAppSelector(selectConfig);
  const tableRecord = useAppSelector((state) => selectRecord(state, id));
  const serverCopy = useAppSelector((state) => selectServerCopy(state, id));
  const items = useAppSelector((state) => selectRecordQueueItems(state, id), shallowEqual);
  const activeItem = useAppSelector((state) => selectRecordActiveItem(state, id));
  const answerLabels: AnswerLabels =
    tableRecord && config ? getAnswerLabels(tableRecord, items, config) : new Map();
  return { id, title, tableRecord, serverCopy, items, activeItem, answerLabels };
}
