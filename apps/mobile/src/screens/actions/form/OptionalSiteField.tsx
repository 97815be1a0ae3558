import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectConfig } from '../../../store';

interface OptionalSiteFieldProps {
  value: string | null;
  onChange: (siteId: string | null) => void;
}

const NO_SITE = 'none';

export function OptionalSiteField({ value, onChange }: OptionalSiteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const sites = useAppSelector(selectConfig)?.sites ?? [];
  const siteOptions = sites
    .filter(({ id, active }) => active || id === value)
    .map(({ id, name }) => ({ value: id, label: name }));
  const noSiteLabel = t('actions.form.noSite', { site: getInlineTerm('site') });
  return (
    <SelectField
      label={getTerm('site')}
      hint={t('forms.optional')}
      options={[{ value: NO_SITE, label: noSiteLabel }, ...siteOptions]}
      value={value ?? NO_SITE}
      onChange={(siteId) => onChange(siteId === NO_SITE ? null : siteId)}
    />
  );
}
