import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useAppDispatch, useDevice, useLocale } from '../../../hooks';
import type { RootStackScreenProps } from '../../../navigation/types';
import { submitReportDraft } from '../../../store';
import { useDraftSubmission, type DraftSubmission } from '../../forms';
import { buildReportFields, type ReportFormValues } from '../fields/reportFormValues';
import { useDeliveryToasts } from './useDeliveryToasts';
import type { ReportFormProps } from './useReportForm';

export function useReportSubmission(
  form: UseFormReturn<ReportFormValues>,
  { initialDraft, templateFields }: ReportFormProps,
): DraftSubmission {
  const navigation = useNavigation<RootStackScreenProps<'ReportForm'>['navigation']>();
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const { decimalSeparator } = useLocale();
  const showDeliveryToasts = useDeliveryToasts(initialDraft.id, initialDraft.type);

  async function enqueueReport(values: ReportFormValues): Promise<void> {
    const fields = buildReportFields(values, templateFields, decimalSeparator);
    const outcome = await dispatch(submitReportDraft(initialDraft.id, fields));
    if (outcome === 'duplicate') return;
    haptics.playFeedback('success');
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Dashboard' });
    void showDeliveryToasts();
  }

  return useDraftSubmission(
    initialDraft.id,
    form.handleSubmit(enqueueReport, () => haptics.playFeedback('error')),
  );
}
