import { findLatestTemplate, reportTypeSchema, type ReportType } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, EmptyState, Screen, ScreenHeader } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectConfig, selectHasModule, startReportDraft } from '../../store';
import { spacing } from '../../theme';
import { DraftList } from '../drafts/DraftList';
import { MissingConfigState } from './MissingConfigState';
import { ReportTypeCard } from './ReportTypeCard';

export function NewReportScreen({ navigation }: RootStackScreenProps<'NewReport'>): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const dispatch = useAppDispatch();
  const config = useAppSelector(selectConfig);
  const hasReportsModule = useAppSelector((state) => selectHasModule(state, 'reports'));
  const reportTypes = reportTypeSchema.options.filter(
    (type) => config && findLatestTemplate(config, type),
  );

  function startReport(type: ReportType): void {
    navigation.navigate('ReportForm', { draftId: dispatch(startReportDraft(type)) });
  }

  return (
    <Screen header={<ScreenHeader title={t('common.newReport')} onBack={navigation.goBack} />}>
      {!config && <MissingConfigState message={t('reports.noConfiguration.message')} />}
      {config && !hasReportsModule && (
        <EmptyState
          icon="lock-closed"
          tone="neutral"
          title={t('reports.noModule.title')}
          message={t('reports.noModule.message', { supervisor: getInlineTerm('supervisor') })}
        />
      )}
      {hasReportsModule && (
        <>
          <AppText role="heading" variant="title" style={styles.question}>
            {t('reports.question')}
          </AppText>
          {reportTypes.map((type) => (
            <ReportTypeCard key={type} type={type} onPress={() => startReport(type)} />
          ))}
        </>
      )}
      <DraftList onOpen={(draftId) => navigation.navigate('ReportForm', { draftId })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
