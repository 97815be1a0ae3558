import { findTemplate } from '@toeboard/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../components';
import { useAppSelector, useAppStore } from '../../hooks';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectConfig, selectDraftOfKind, selectReport } from '../../store';
import { ResubmitForm } from './edit/ResubmitForm';
import { DraftForm } from './form/DraftForm';
import { MissingConfigState } from './MissingConfigState';

export function ReportFormScreen({
  navigation,
  route,
}: RootStackScreenProps<'ReportForm'>): ReactElement {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const config = useAppSelector(selectConfig);
  // Read without subscribing: the form owns the values while it is open, and it stays on screen
  // during the transition that follows the draft's deletion.
  const { initialDraft, initialReport } = useMemo(() => {
    const state = store.getState();
    const draft =
      selectDraftOfKind(state, draftId, 'new_report') ??
      selectDraftOfKind(state, draftId, 'report_edit');
    return { initialDraft: draft, initialReport: draft && selectReport(state, draft.record_id) };
  }, [store, draftId]);
  const header = <ScreenHeader title={t('common.newReport')} onBack={navigation.goBack} />;

  if (!initialDraft) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="document-text"
          tone="neutral"
          title={t('reports.drafts.missingTitle')}
          message={t('reports.drafts.missingMessage')}
        />
      </Screen>
    );
  }

  const template = config && findTemplate(config, initialDraft.type, initialDraft.template_version);
  if (!config || !template) {
    return (
      <Screen header={header}>
        <MissingConfigState message={t('reports.noConfiguration.draftKept')} />
      </Screen>
    );
  }

  const formProps = { initialDraft, templateFields: template.fields, sites: config.sites };
  if (initialDraft.kind === 'new_report') return <DraftForm key={draftId} {...formProps} />;
  return <ResubmitForm key={draftId} {...formProps} initialReport={initialReport} />;
}
