import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterSelect } from '../../components';
import { useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectConfig } from '../../store';
import { listNameOptions } from './listNameOptions';

interface SiteFilterProps {
  siteId: string | null;
  onChange: (siteId: string | null) => void;
}

/** Includes deactivated sites, because they still have records. */
export function SiteFilter({ siteId, onChange }: SiteFilterProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const config = useAppSelector(selectConfig);
  const options = useMemo(() => listNameOptions(config?.sites ?? []), [config]);
  return (
    <FilterSelect
      label={getTerm('site')}
      clearLabel={t('filters.anySite', { site: getInlineTerm('site') })}
      options={options}
      value={siteId}
      onChange={onChange}
    />
  );
}
