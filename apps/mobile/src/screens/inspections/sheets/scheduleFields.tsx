import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components';
import { useAppSelector, useToday } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectActiveChecklists, selectConfig, type ScheduleFields } from '../../../store';
import { DueDateField, getDueDateError, UserSelectField } from '../../actions';

interface FieldProps {
  control: Control<ScheduleFields>;
}

interface RequiredSelectProps extends FieldProps {
  name: 'checklist_id' | 'site_id';
  label: string;
  entities: { id: string; name: string }[];
}

function RequiredSelect({ control, name, label, entities }: RequiredSelectProps): ReactElement {
  const { t } = useTranslation();
  const rules = { required: t('inspections.form.required') };
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <SelectField
      label={label}
      options={entities.map((entity) => ({ value: entity.id, label: entity.name }))}
      error={
        entities.length === 0 ? t('inspections.form.notConfigured') : fieldState.error?.message
      }
      value={field.value ?? null}
      onChange={field.onChange}
    />
  );
}

export function ChecklistAndSiteFields({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const checklists = useAppSelector(selectActiveChecklists);
  const sites = useAppSelector(selectConfig)?.sites.filter((site) => site.active) ?? [];
  return (
    <>
      <RequiredSelect
        control={control}
        name="checklist_id"
        label={t('inspections.form.checklist')}
        entities={checklists}
      />
      <RequiredSelect control={control} name="site_id" label={getTerm('site')} entities={sites} />
    </>
  );
}

export function AssigneeField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const rules = { required: t('inspections.form.required') };
  const { field, fieldState } = useController({ control, name: 'assignee_id', rules });
  return (
    <UserSelectField
      module="inspections"
      label={t('inspections.form.assignee')}
      error={fieldState.error?.message}
      value={field.value ?? null}
      onChange={field.onChange}
    />
  );
}

export function ScheduledDateField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { field, fieldState } = useController({
    control,
    name: 'scheduled_for',
    rules: { validate: (date) => getDueDateError(t, date, today) },
  });
  return (
    <DueDateField
      label={t('inspections.form.dueDate')}
      error={fieldState.error?.message}
      value={field.value ?? null}
      onChange={field.onChange}
    />
  );
}
