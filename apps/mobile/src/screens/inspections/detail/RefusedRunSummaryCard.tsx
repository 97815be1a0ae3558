import type { Inspection } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, SectionHeading } from '../../../components';
import { joinDetails, useFormatters } from '../../../i18n';
import { useInspectionNames } from '../useInspectionNames';
import { ResultTotals } from './ResultTotals';

/** It shows no status, because these answers are not the inspection's. */
export function RefusedRunSummaryCard({ result }: { result: Inspection }): ReactElement {
  const { formatDateTime } = useFormatters();
  const { checklistName, siteName } = useInspectionNames(result);
  return (
    <Card>
      <View>
        <SectionHeading title={checklistName} />
        <AppText variant="caption" tone="neutral">
          {joinDetails([siteName, result.completed_at && formatDateTime(result.completed_at)])}
        </AppText>
      </View>
      <ResultTotals answers={result.answers} />
    </Card>
  );
}
