import type { Site } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SelectField } from '../../../components';
import { useTerms } from '../../../i18n';
import type { ReportFormValues } from './reportFormValues';

interface SiteFieldProps {
  sites: Site[];
  style: StyleProp<ViewStyle>;
}

export function SiteField({ sites, style }: SiteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { control, setValue } = useFormContext<ReportFormValues>();
  const hasActiveSite = sites.some((site) => site.active);
  const errorMessage = t(hasActiveSite ? 'reports.errors.siteRequired' : 'reports.errors.noSites');
  const { field, fieldState } = useController({
    control,
    name: 'site_id',
    rules: { validate: (siteId) => sites.some(({ id }) => id === siteId) || errorMessage },
  });
  const selectedSite = sites.find(({ id }) => id === field.value);
  // A draft keeps a site that was retired after it was selected, and the server accepts it.
  const selectableSites = sites.filter((site) => site.active || site === selectedSite);

  function chooseSite(siteId: string): void {
    setValue('is_site_chosen', true);
    field.onChange(siteId);
  }

  return (
    <SelectField
      label={getTerm('site')}
      hint={selectedSite?.active === false ? t('reports.form.retiredSite') : undefined}
      error={fieldState.error?.message}
      options={selectableSites.map(({ id, name }) => ({ value: id, label: name }))}
      value={field.value}
      onChange={chooseSite}
      style={style}
    />
  );
}
