import type { Site, TemplateField } from '@toeboard/shared';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import {
  selectMetadata,
  updateReportDraft,
  type ReportDraft,
  type ReportEditDraft,
} from '../../../store';
import { buildRawAnswers, listAnswerValues } from '../fields/answerValues';
import type { ReportFormValues } from '../fields/reportFormValues';
import { findDefaultSite } from '../fields/sitePreselection';

export interface ReportFormProps {
  /** The draft as it was when the form opened. */
  initialDraft: ReportDraft | ReportEditDraft;
  templateFields: TemplateField[];
  sites: Site[];
}

/** Creates a form from a draft, and writes each change back to that draft. */
export function useReportForm({
  initialDraft,
  templateFields,
  sites,
}: ReportFormProps): UseFormReturn<ReportFormValues> {
  const dispatch = useAppDispatch();
  const lastSiteId = useAppSelector((state) => selectMetadata(state).last_site_id);
  const { has_requested_location: isResumed, ...initialValues } = initialDraft.values;
  const form = useForm<ReportFormValues>({
    mode: 'onTouched',
    defaultValues: {
      ...initialValues,
      site_id: initialValues.site_id ?? findDefaultSite(sites, lastSiteId)?.id ?? null,
      answers: listAnswerValues(templateFields, initialValues.answers),
    },
  });
  const { getValues, subscribe } = form;

  const updateDraft = useEffectEvent(() => {
    const values = getValues();
    dispatch(
      updateReportDraft(initialDraft.id, {
        ...values,
        // The store freezes what it receives, and react-hook-form mutates its own objects.
        location: values.location && { ...values.location },
        severity: values.severity && { ...values.severity },
        has_requested_location: true,
        answers: buildRawAnswers(templateFields, values.answers),
      }),
    );
  });

  useEffect(() => {
    if (!isResumed) updateDraft();
    return subscribe({ formState: { values: true }, callback: () => updateDraft() });
  }, [isResumed, subscribe]);

  return form;
}
