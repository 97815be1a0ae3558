import type { ReactElement } from 'react';
import { Controller, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks';
import type { ActionDraftValues } from '../../../store';
import { TitleAndDescriptionFields } from '../../forms/TitleAndDescriptionFields';
import { UserSelectField } from '../UserSelectField';
import { DueDateField } from './DueDateField';
import { getDueDateError } from './getDueDateError';
import { OptionalSiteField } from './OptionalSiteField';

interface ActionFieldsProps {
  form: UseFormReturn<ActionDraftValues>;
  /** A linked action takes its source's site, so it has no site field. */
  isLinked: boolean;
  savedDueDate?: string;
}

export function ActionFields({ form, isLinked, savedDueDate }: ActionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <FormProvider {...form}>
      <TitleAndDescriptionFields titlePlaceholder={t('actions.form.titlePlaceholder')} />
      <Controller
        control={form.control}
        name="owner_id"
        rules={{ required: t('actions.errors.ownerRequired') }}
        render={({ field, fieldState }) => (
          <UserSelectField
            module="actions"
            label={t('actions.form.owner')}
            hint={t('forms.required')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="due_date"
        rules={{ validate: (date) => getDueDateError(t, date, today, savedDueDate) }}
        render={({ field, fieldState }) => (
          <DueDateField
            label={t('actions.form.dueDate')}
            hint={t('forms.required')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {!isLinked && (
        <Controller
          control={form.control}
          name="site_id"
          render={({ field }) => (
            <OptionalSiteField value={field.value} onChange={field.onChange} />
          )}
        />
      )}
    </FormProvider>
  );
}
