import { findTemplate } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../components';
import { useAppSelector } from '../../hooks';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectConfig } from '../../store';
import { MissingDraftScreen, useInitialDraft } from '../forms';
import { ResubmitForm } from './edit/ResubmitForm';
import { NewReportForm } from './form/NewReportForm';
import { MissingConfigState } from './MissingConfigState';

export function ReportFormScreen({
  navigation,
  route,
}: RootStackScreenProps<'ReportForm'>): ReactElement {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const config = useAppSelector(selectConfig);
  const newDraft = useInitialDraft(draftId, 'new_report');
  const editDraft = useInitialDraft(draftId, 'report_edit');
  const initialDraft = newDraft ?? editDraft;
  const title = t(editDraft ? 'reportDetail.footer.resubmit' : 'common.newReport');
  if (!initialDraft) return <MissingDraftScreen title={title} />;

  const template = config && findTemplate(config, initialDraft.type, initialDraft.template_version);
  if (!config || !template) {
    return (
      <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
        <MissingConfigState message={t('reports.noConfiguration.draftKept')} />
      </Screen>
    );
  }

  const Form = editDraft ? ResubmitForm : NewReportForm;
  return (
    <Form
      key={draftId}
      initialDraft={initialDraft}
      templateFields={template.fields}
      sites={config.sites}
    />
  );
}
