import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../components';
import { LIST_SCOPES, type ListScope } from './listScope';

interface ScopeChipsProps {
  value: ListScope;
  onChange: (scope: ListScope) => void;
}

export function ScopeChips({ value, onChange }: ScopeChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return LIST_SCOPES.map((scope) => (
    <FilterChip
      key={scope}
      label={t(`records.filter.${scope}`)}
      isSelected={scope === value}
      onPress={() => onChange(scope)}
    />
  ));
}
