import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useLabelContext } from '../../../hooks';
import { HistoryCard } from '../../history';
import { describeActionHistory } from './actionHistory';

export function ActionHistoryCard({ action }: { action: CorrectiveAction }): ReactElement {
  return <HistoryCard {...describeActionHistory(useLabelContext(), action)} />;
}
