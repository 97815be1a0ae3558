import type { Inspection } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useLabelContext } from '../../../hooks';
import { HistoryCard } from '../../history';
import { describeInspectionHistory } from './inspectionHistory';

export function InspectionHistoryCard({ inspection }: { inspection: Inspection }): ReactElement {
  return <HistoryCard {...describeInspectionHistory(useLabelContext(), inspection)} />;
}
