import { findTemplate } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { selectConfig } from '../../store';
import { describeSyncErrors } from './describeSyncErrors';
import { useQueuedRecord } from './useQueuedRecord';

/** The record's sync errors as text for the user, or null when it has none. */
export function useSyncErrorText(recordId: string): string | null {
  const { t } = useTranslation();
  const config = useAppSelector(selectConfig);
  const { report, items, isReceived } = useQueuedRecord(recordId);
  const template = config && report && findTemplate(config, report.type, report.template_version);
  return describeSyncErrors(t, { items, isReceived, templateFields: template?.fields ?? [] });
}
