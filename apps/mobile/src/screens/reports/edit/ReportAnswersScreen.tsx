import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../../components';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectReport } from '../../../store';
import { useInitialRecord } from '../../forms';
import { MissingReportState } from '../MissingReportState';
import { useTemplateFields } from '../useTemplateFields';
import { AnswersForm } from './AnswersForm';

/** A reviewer's correction of a report's template answers. */
export function ReportAnswersScreen({
  navigation,
  route,
}: RootStackScreenProps<'ReportAnswers'>): ReactElement {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const initialReport = useInitialRecord(selectReport, reportId);
  const templateFields = useTemplateFields(initialReport);
  const header = <ScreenHeader title={t('reports.answers.title')} onBack={navigation.goBack} />;

  if (!initialReport || !templateFields) {
    return (
      <Screen header={header}>
        <MissingReportState />
      </Screen>
    );
  }
  return (
    <AnswersForm
      key={reportId}
      initialReport={initialReport}
      templateFields={templateFields}
      header={header}
    />
  );
}
