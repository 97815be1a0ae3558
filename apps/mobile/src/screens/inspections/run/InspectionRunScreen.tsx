import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectRun, selectRunChecklist } from '../../../store';
import { useEmptyDraftCleanup } from '../../forms';
import { MissingConfigState } from '../../reports/MissingConfigState';
import { AbandonRunButton } from './AbandonRunButton';
import { RunChecklist } from './RunChecklist';
import { useFinishRun } from './useFinishRun';

export function InspectionRunScreen({
  navigation,
  route,
}: RootStackScreenProps<'InspectionRun'>): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const runId = route.params.draftId;
  const siteId = useAppSelector((state) => selectRun(state, runId)?.site_id);
  const checklist = useAppSelector((state) => selectRunChecklist(state, runId));
  const isFocused = useIsFocused();
  const submission = useFinishRun(runId);
  useEmptyDraftCleanup(runId);

  function renderContent(): ReactElement | null {
    if (siteId && checklist) {
      return (
        <RunChecklist runId={runId} siteId={siteId} checklist={checklist} submission={submission} />
      );
    }
    if (siteId) return <MissingConfigState message={t('inspections.run.missingChecklist')} />;
    // Finishing or abandoning a run deletes it just before this screen closes.
    if (submission.isSubmitting || !isFocused) return null;
    return (
      <EmptyState
        icon="clipboard-outline"
        title={t('inspections.run.missingTitle')}
        message={t('inspections.run.missingMessage')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={checklist?.name ?? getTerm('inspection')}
          onBack={navigation.goBack}
          trailing={!submission.isSubmitting && <AbandonRunButton runId={runId} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
