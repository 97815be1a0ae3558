import type { Site, TemplateField } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TitleAndDescriptionFields } from '../../forms/TitleAndDescriptionFields';
import type { Coordinates } from '../location/coordinates';
import { LocationField } from '../location/LocationField';
import { AnswerField } from './AnswerField';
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
      <TitleAndDescriptionFields titlePlaceholder={t('reports.form.titlePlaceholder')} />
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
