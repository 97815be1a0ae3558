import type { ReportType } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import type { ToastContent } from '../../../components/Toast';
import { useAppStore, useToast } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { waitUntil } from '../../../store/waitUntil';
import { selectDeliveryStatus, type DeliveryStatus } from './selectDeliveryStatus';

/**
 * Returns a function that tells the user where a newly queued report is. It outlives the form and
 * follows the first attempt, because a phone that reports a connection may not reach the server.
 */
export function useDeliveryToasts(reportId: string, type: ReportType): () => Promise<void> {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const store = useAppStore();
  const { showToast, dismissToast } = useToast();
  const getStatus = (): DeliveryStatus => selectDeliveryStatus(store.getState(), reportId);

  function buildToast(status: Exclude<DeliveryStatus, 'discarded'>): ToastContent {
    return {
      variant: status === 'failed' ? 'error' : 'success',
      title: t(`reports.delivery.${status}.title`),
      message: t(`reports.delivery.${status}.message`),
    };
  }

  async function warnUntilReceived({ title, message }: ToastContent): Promise<void> {
    const warning: ToastContent = {
      variant: 'warning',
      title,
      message: t('reports.delivery.urgent', { message, supervisor: getInlineTerm('supervisor') }),
    };
    showToast(warning);
    await waitUntil(store, () => ['received', 'discarded'].includes(getStatus()));
    dismissToast(warning);
  }

  return async function showDeliveryToasts() {
    if (getStatus() === 'sending') {
      showToast(buildToast('sending'));
      await waitUntil(store, () => getStatus() !== 'sending');
    }
    const firstOutcome = getStatus();
    if (type === 'incident' && firstOutcome !== 'received' && firstOutcome !== 'discarded') {
      await warnUntilReceived(buildToast(firstOutcome));
    }
    const status = getStatus();
    if (status !== 'discarded') showToast(buildToast(status));
  };
}
