import { descriptionSchema, titleSchema, type Site, type TemplateField } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMaxLengthError, LimitedTextField } from '../../../components';
import type { Coordinates } from '../location/coordinates';
import { LocationField } from '../location/LocationField';
import { AnswerField } from './AnswerField';
import { getTitleError } from './fieldErrors';
import type { ReportFormValues } from './reportFormValues';
import { findNearestSite } from './sitePreselection';
import { TimeAndSiteFields } from './TimeAndSiteFields';

interface ReportFormFieldsProps {
  sites: Site[];
  templateFields: TemplateField[];
  shouldLocateOnMount: boolean;
}

/** Every field of a report but its media. It needs a `FormProvider` with `ReportFormValues`. */
export function ReportFormFields({
  sites,
  templateFields,
  shouldLocateOnMount,
}: ReportFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<ReportFormValues>();

  function preselectNearestSite(location: Coordinates): void {
    const site = findNearestSite(sites, location);
    if (!site || getValues('is_site_chosen')) return;
    setValue('site_id', site.id, { shouldValidate: true });
  }

  return (
    <>
      <Controller
        control={control}
        name="title"
        rules={{ validate: (title) => getTitleError(t, title) }}
        render={({ field, fieldState }) => (
          <LimitedTextField
            schema={titleSchema}
            label={t('reports.form.title')}
            hint={t('reports.form.required')}
            placeholder={t('reports.form.titlePlaceholder')}
            enterKeyHint="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="description"
        rules={{ validate: (description) => getMaxLengthError(t, descriptionSchema, description) }}
        render={({ field }) => (
          <LimitedTextField
            multiline
            schema={descriptionSchema}
            label={t('reports.form.description')}
            hint={t('reports.form.optional')}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <TimeAndSiteFields sites={sites} />
      <Controller
        control={control}
        name="location"
        render={({ field }) => (
          <LocationField
            shouldLocateOnMount={shouldLocateOnMount}
            location={field.value}
            onChange={(location) => {
              field.onChange(location);
              if (location) preselectNearestSite(location);
            }}
          />
        )}
      />
      {templateFields.map((field, index) => (
        <AnswerField key={field.key} field={field} index={index} />
      ))}
    </>
  );
}
