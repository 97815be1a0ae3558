import { descriptionSchema, titleSchema } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMaxLengthError, LimitedTextField } from '../../components';
import { getTitleError } from '../reports/fields/fieldErrors';

/** It needs a `FormProvider` whose values include `title` and `description`. */
export function TitleAndDescriptionFields({
  titlePlaceholder,
}: {
  titlePlaceholder: string;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ title: string; description: string }>();
  return (
    <>
      <Controller
        control={control}
        name="title"
        rules={{ validate: (title) => getTitleError(t, title) }}
        render={({ field, fieldState }) => (
          <LimitedTextField
            // A long title wraps so that all of it can be read, but holds no line break.
            multiline
            isCompact
            submitBehavior="blurAndSubmit"
            schema={titleSchema}
            label={t('reports.form.title')}
            hint={t('forms.required')}
            placeholder={titlePlaceholder}
            enterKeyHint="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={(title) => field.onChange(title.replace(/[\r\n]+/g, ' '))}
          />
        )}
      />
      <Controller
        control={control}
        name="description"
        rules={{ validate: (description) => getMaxLengthError(t, descriptionSchema, description) }}
        render={({ field }) => (
          <LimitedTextField
            multiline
            schema={descriptionSchema}
            label={t('reports.form.description')}
            hint={t('forms.optional')}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
    </>
  );
}
