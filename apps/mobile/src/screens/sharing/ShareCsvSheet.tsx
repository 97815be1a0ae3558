import { getExportSource, type ExportTable } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BottomSheet,
  IconDisc,
  ListRow,
  LoadingState,
  Notice,
  RECORD_APPEARANCE,
  type IconAppearance,
} from '../../components';
import { useAppDispatch, useAppSelector, useRetryAdvice } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectIsOffline } from '../../store';
import { isExpectedError } from '../../sync/logUnexpectedError';
import type { RecordFilter } from '../records/recordFilter';
import { useServerSearch } from '../records/search/useServerSearch';
import { shareCsvExport } from './shareCsvExport';
import { useShareTask } from './useShareTask';

interface ExportOption extends IconAppearance {
  table: ExportTable;
  label: string;
}

function useExportOptions(): ExportOption[] {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const answersLabel = t('sharing.csv.answers', { inspection: getTerm('inspection') });
  return [
    { table: 'reports', label: t('sharing.csv.reports'), icon: 'document-text', tone: 'info' },
    { table: 'corrective_actions', label: getTerm('actions'), ...RECORD_APPEARANCE.action },
    { table: 'inspections', label: getTerm('inspections'), ...RECORD_APPEARANCE.inspection },
    { table: 'inspection_answers', label: answersLabel, icon: 'list', tone: 'success' },
  ];
}

function NoExportNotice({ reason }: { reason: 'offline' | 'nothing' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={reason === 'offline' ? 'cloud-offline' : 'funnel'}
      title={t(`sharing.csv.${reason}Title`)}
      message={t(`sharing.csv.${reason}Message`)}
    />
  );
}

interface ShareCsvSheetProps {
  filter: RecordFilter;
  onClose: () => void;
}

/**
 * Only the user closes this sheet. On iOS, `shareAsync` can resolve while the share sheet is still
 * presented, and unmounting the modal under it would leave an invisible view that blocks the app.
 */
export function ShareCsvSheet({ filter, onClose }: ShareCsvSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const advice = useRetryAdvice();
  const isOffline = useAppSelector(selectIsOffline);
  const search = useServerSearch(filter);
  const options = useExportOptions().filter(({ table }) =>
    search.tables.includes(getExportSource(table)),
  );
  const [failure, setFailure] = useState<'download' | 'storage' | null>(null);
  const [isExportEmpty, setIsExportEmpty] = useState(false);
  const { isRunning, runTask } = useShareTask((error) =>
    setFailure(isExpectedError(error) ? 'download' : 'storage'),
  );

  function shareFile({ table, label }: ExportOption): void {
    setFailure(null);
    setIsExportEmpty(false);
    runTask(async (signal) => {
      const csvExport = { table, label, filter: search.filter };
      const outcome = await dispatch(shareCsvExport(csvExport, signal));
      setIsExportEmpty(outcome === 'empty');
    });
  }

  function renderContent(): ReactElement {
    if (isRunning) return <LoadingState message={t('sharing.csv.preparing')} />;
    if (isOffline) return <NoExportNotice reason="offline" />;
    if (options.length === 0) return <NoExportNotice reason="nothing" />;
    return (
      <>
        {isExportEmpty && <NoExportNotice reason="nothing" />}
        {failure && (
          <Notice
            tone="danger"
            icon="alert-circle"
            title={t('sharing.csv.failed')}
            message={failure === 'download' ? advice : t('sharing.checkStorage')}
          />
        )}
        {options.length > 1 && <AppText>{t('sharing.csv.choose')}</AppText>}
        {options.map((option) => (
          <ListRow
            key={option.table}
            title={option.label}
            subtitle={t(`sharing.csv.contents.${option.table}`)}
            leading={<IconDisc icon={option.icon} tone={option.tone} />}
            onPress={() => shareFile(option)}
          />
        ))}
        <AppText variant="caption" tone="neutral">
          {t('sharing.csv.message')}
        </AppText>
      </>
    );
  }

  return (
    <BottomSheet isVisible title={t('sharing.csv.share')} onClose={onClose}>
      {renderContent()}
    </BottomSheet>
  );
}
