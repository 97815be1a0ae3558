import {
  actionStatusSchema,
  hasModule,
  inspectionStatusSchema,
  moduleSchema,
  reportStatusSchema,
  reportTypeSchema,
  type Module,
} from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '../../components';
import { useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectConfig, selectUser, type RecordKind } from '../../store';
import { listNameOptions } from '../filters/listNameOptions';
import type { RecordStatus } from './recordRows';

interface FilterOptions {
  kindOptions: SelectOption<RecordKind>[];
  /** The statuses of `kind`, or of every kind that the user has when it is null. */
  listStatusOptions: (kind: RecordKind | null) => SelectOption<RecordStatus>[];
  ownerOptions: SelectOption<string>[];
  severityOptions: SelectOption<string>[];
}

const KINDS_BY_MODULE: Record<Module, RecordKind[]> = {
  reports: reportTypeSchema.options,
  actions: ['action'],
  inspections: ['inspection'],
};

function listKindStatusOptions(t: TFunction, kind: RecordKind): SelectOption<RecordStatus>[] {
  if (kind === 'inspection') {
    return inspectionStatusSchema.options.map((value) => ({
      value,
      label: t(`inspections.status.${value}`),
    }));
  }
  if (kind === 'action') {
    return [
      { value: 'draft', label: t('records.status.draft') },
      ...actionStatusSchema.options.map((value) => ({
        value,
        label: t(`actions.status.${value}`),
      })),
      { value: 'overdue', label: t('records.filter.overdue') },
    ];
  }
  return reportStatusSchema.options.map((value) => ({
    value,
    label: t(`records.status.${value}`),
  }));
}

function removeDuplicates<Value extends string>(
  options: SelectOption<Value>[],
): SelectOption<Value>[] {
  return [...new Map(options.map((option) => [option.value, option])).values()];
}

/** The choices of each filter, for the modules that the user's role has. */
export function useFilterOptions(): FilterOptions {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const config = useAppSelector(selectConfig);
  const { role } = useAppSelector(selectUser);
  const modules = moduleSchema.options.filter(
    (module) => config && hasModule(config.tenant, role, module),
  );
  const kinds = modules.flatMap((module) => KINDS_BY_MODULE[module]);
  const bands = config && modules.includes('reports') ? config.severity_matrix.bands : [];
  const ownerOptions = useMemo(() => listNameOptions(config?.users ?? []), [config]);

  return {
    kindOptions: kinds.map((value) => ({ value, label: getTerm(value) })),
    listStatusOptions: (selectedKind) =>
      removeDuplicates(
        (selectedKind ? [selectedKind] : kinds).flatMap((kind) => listKindStatusOptions(t, kind)),
      ),
    ownerOptions,
    severityOptions: removeDuplicates(bands.map(({ label }) => ({ value: label, label }))),
  };
}
