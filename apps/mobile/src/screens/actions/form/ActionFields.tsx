import { descriptionSchema, titleSchema } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMaxLengthError, LimitedTextField } from '../../../components';
import { useToday } from '../../../hooks';
import type { ActionDraftValues } from '../../../store';
import { getTitleError } from '../../reports/fields/fieldErrors';
import { UserSelectField } from '../UserSelectField';
import { DueDateField } from './DueDateField';
import { getDueDateError } from './getDueDateError';
import { OptionalSiteField } from './OptionalSiteField';

interface ActionFieldsProps {
  control: Control<ActionDraftValues>;
  /** A linked action takes its source's site, so it has no site field. */
  isLinked: boolean;
  savedDueDate?: string;
}

export function ActionFields({ control, isLinked, savedDueDate }: ActionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <Controller
        control={control}
        name="title"
        rules={{ validate: (title) => getTitleError(t, title) }}
        render={({ field, fieldState }) => (
          <LimitedTextField
            schema={titleSchema}
            label={t('actions.form.title')}
            hint={t('actions.form.required')}
            placeholder={t('actions.form.titlePlaceholder')}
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
        rules={{ validate: (text) => getMaxLengthError(t, descriptionSchema, text) }}
        render={({ field }) => (
          <LimitedTextField
            multiline
            schema={descriptionSchema}
            label={t('actions.form.description')}
            hint={t('actions.form.optional')}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="owner_id"
        rules={{ required: t('actions.errors.ownerRequired') }}
        render={({ field, fieldState }) => (
          <UserSelectField
            module="actions"
            label={t('actions.form.owner')}
            hint={t('actions.form.required')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="due_date"
        rules={{ validate: (date) => getDueDateError(t, date, today, savedDueDate) }}
        render={({ field, fieldState }) => (
          <DueDateField
            label={t('actions.form.dueDate')}
            hint={t('actions.form.required')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {!isLinked && (
        <Controller
          control={control}
          name="site_id"
          render={({ field }) => (
            <OptionalSiteField value={field.value} onChange={field.onChange} />
          )}
        />
      )}
    </>
  );
}
