import { isReviewer } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip, FilterSelect } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectHasModule, selectUser, type RecordKind, type RootState } from '../../store';
import { FilterChipRow } from '../filters/FilterChipRow';
import { PeriodFilter } from '../filters/PeriodFilter';
import { ScopeChips } from '../filters/ScopeChips';
import { SiteFilter } from '../filters/SiteFilter';
import { hasReviewerFilters, type RecordFilter } from './recordFilter';
import { useFilterOptions } from './useFilterOptions';

interface RecordFilterBarProps {
  filter: RecordFilter;
  onChange: (changes: Partial<RecordFilter>) => void;
}

function selectHasDueDates(state: RootState): boolean {
  return selectHasModule(state, 'actions') || selectHasModule(state, 'inspections');
}

function MainFilters({ filter, onChange }: RecordFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { kindOptions, listStatusOptions } = useFilterOptions();
  const canSeeEveryone = useAppSelector((state) => isReviewer(selectUser(state).role));

  function changeKind(kind: RecordKind | null): void {
    const isStatusValid = listStatusOptions(kind).some(({ value }) => value === filter.status);
    onChange({ kind, status: isStatusValid ? filter.status : null });
  }

  return (
    <FilterChipRow>
      {canSeeEveryone && (
        <ScopeChips value={filter.scope} onChange={(scope) => onChange({ scope })} />
      )}
      <FilterSelect
        label={t('records.filter.type')}
        clearLabel={t('records.filter.allTypes')}
        options={kindOptions}
        value={filter.kind}
        onChange={changeKind}
      />
      <FilterSelect
        label={t('records.filter.status')}
        clearLabel={t('records.filter.allStatuses')}
        options={listStatusOptions(filter.kind)}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
    </FilterChipRow>
  );
}

function ReviewerFilters({ filter, onChange }: RecordFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { ownerOptions, severityOptions } = useFilterOptions();
  const hasDueDates = useAppSelector(selectHasDueDates);
  return (
    <FilterChipRow>
      <PeriodFilter period={filter.period} onChange={(period) => onChange({ period })} />
      <SiteFilter siteId={filter.siteId} onChange={(siteId) => onChange({ siteId })} />
      {hasDueDates && (
        <FilterChip
          role="checkbox"
          label={t('records.filter.overdue')}
          isSelected={filter.isOverdueOnly}
          onPress={() => onChange({ isOverdueOnly: !filter.isOverdueOnly })}
        />
      )}
      {severityOptions.length > 0 && (
        <FilterSelect
          label={t('records.filter.severity')}
          clearLabel={t('records.filter.anySeverity')}
          options={severityOptions}
          value={filter.severityLabel}
          onChange={(severityLabel) => onChange({ severityLabel })}
        />
      )}
      <FilterSelect
        label={t('records.filter.owner')}
        clearLabel={t('records.filter.anyOwner')}
        options={ownerOptions}
        value={filter.ownerId}
        onChange={(ownerId) => onChange({ ownerId })}
      />
    </FilterChipRow>
  );
}

export function RecordFilterBar(props: RecordFilterBarProps): ReactElement {
  // A filter that is in use stays visible after a switch back to Mine.
  const hasSecondRow = props.filter.scope === 'everyone' || hasReviewerFilters(props.filter);
  return (
    <>
      <MainFilters {...props} />
      {hasSecondRow && <ReviewerFilters {...props} />}
    </>
  );
}
