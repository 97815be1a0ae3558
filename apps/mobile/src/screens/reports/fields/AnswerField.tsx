import { formatNumberInput, type TemplateField } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, LimitedTextField } from '../../../components';
import { useLocale } from '../../../hooks';
import type { AnswerFormValues } from './answerValues';
import { ChoiceField } from './ChoiceField';
import { getAnswerError, textAnswerSchema } from './fieldErrors';
import { NumberField } from './NumberField';

interface AnswerFieldProps {
  field: TemplateField;
  /** The field's index in its template. */
  index: number;
}

/** One template field. It works in any form whose values include `AnswerFormValues`. */
export function AnswerField({ field, index }: AnswerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const controller = useController<AnswerFormValues, `answers.${number}`>({
    name: `answers.${index}`,
    rules: { validate: (answer) => getAnswerError(t, field, answer, decimalSeparator) },
  });
  const { value, onChange, onBlur } = controller.field;
  const text = typeof value === 'string' ? value : '';
  const fieldProps = {
    label: field.label,
    hint: t(field.required ? 'forms.required' : 'forms.optional'),
    error: controller.fieldState.error?.message,
  };
  const choiceProps = { ...fieldProps, value, onChange, isClearable: !field.required };

  switch (field.kind) {
    case 'text':
      return (
        <LimitedTextField
          {...fieldProps}
          multiline
          schema={textAnswerSchema}
          value={text}
          onChangeText={onChange}
        />
      );
    case 'number':
      return (
        <NumberField
          {...fieldProps}
          value={typeof value === 'number' ? formatNumberInput(value, decimalSeparator) : text}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      );
    case 'choice': {
      const options = (field.options ?? []).map((option) => ({ value: option, label: option }));
      return <ChoiceField {...choiceProps} options={options} />;
    }
    case 'bool': {
      const options = [
        { value: true, label: t('reports.form.yes') },
        { value: false, label: t('reports.form.no') },
      ];
      return <ChoiceField {...choiceProps} options={options} />;
    }
    case 'date': {
      const clearAction = {
        label: t('reports.form.clearField', { label: field.label }),
        onPress: () => onChange(null),
      };
      return (
        <DateField
          {...fieldProps}
          mode="date"
          value={text || null}
          onChange={onChange}
          clearAction={field.required ? undefined : clearAction}
        />
      );
    }
  }
}
