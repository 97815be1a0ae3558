import { findTemplate } from '@toeboard/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../components';
import { useAppSelector, useAppStore } from '../../hooks';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectConfig, selectDraftOfKind } from '../../store';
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
  const initialDraft = useMemo(
    () => selectDraftOfKind(store.getState(), draftId, 'new_report'),
    [store, draftId],
  );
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

  return (
    <DraftForm
      key={draftId}
      initialDraft={initialDraft}
      templateFields={template.fields}
      sites={config.sites}
    />
  );
}
