import type { FieldValue } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceButtons, SelectField, type FormFieldProps } from '../../../components';
import { useDevice } from '../../../hooks';

interface ChoiceFieldProps extends FormFieldProps {
  options: { value: string | boolean; label: string }[];
  value: FieldValue;
  isClearable: boolean;
  onChange: (value: FieldValue) => void;
}

const MAX_BUTTON_COUNT = 6;
const MAX_BUTTON_LABEL_LENGTH = 24;
const NO_ANSWER_KEY = 'no_answer';

/** Shows a few short options as buttons, and any others in a select. */
export function ChoiceField(props: ChoiceFieldProps): ReactElement {
  const hasShortOptions =
    props.options.length <= MAX_BUTTON_COUNT &&
    props.options.every(({ label }) => label.length <= MAX_BUTTON_LABEL_LENGTH);
  return hasShortOptions ? <ButtonChoiceField {...props} /> : <SelectChoiceField {...props} />;
}

function ButtonChoiceField({
  options,
  value,
  isClearable,
  onChange,
  hint,
  ...fieldProps
}: ChoiceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const selectedOption = options.find((option) => option.value === value);

  function toggleOption(optionValue: FieldValue): void {
    haptics.playFeedback('selection');
    onChange(isClearable && optionValue === value ? null : optionValue);
  }

  return (
    <ChoiceButtons
      {...fieldProps}
      hint={isClearable && selectedOption ? t('reports.form.tapToClear') : hint}
      options={options}
      value={selectedOption?.value ?? null}
      onChange={toggleOption}
    />
  );
}

function SelectChoiceField({
  options,
  value,
  isClearable,
  onChange,
  ...fieldProps
}: ChoiceFieldProps): ReactElement {
  const { t } = useTranslation();
  // Options are keyed by index, so that no tenant's option can collide with `NO_ANSWER_KEY`.
  const selectOptions = options.map(({ label }, index) => ({ value: String(index), label }));
  const selectedIndex = options.findIndex((option) => option.value === value);
  const hasSelection = selectedIndex !== -1;
  const noAnswerOption = { value: NO_ANSWER_KEY, label: t('reports.form.noAnswer') };
  return (
    <SelectField
      {...fieldProps}
      options={isClearable && hasSelection ? [noAnswerOption, ...selectOptions] : selectOptions}
      value={hasSelection ? String(selectedIndex) : null}
      onChange={(key) => onChange(options.find((_, index) => String(index) === key)?.value ?? null)}
    />
  );
}
