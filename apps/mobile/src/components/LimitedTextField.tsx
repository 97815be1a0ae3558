import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodString } from 'zod';
import { getMaxLengthError } from './getMaxLengthError';
import { TextField } from './TextField';

interface LimitedTextFieldProps extends ComponentProps<typeof TextField> {
  schema: ZodString;
  value: string;
}

/** The fraction of the limit from which a character count replaces the hint. */
const COUNTER_THRESHOLD = 0.8;

/** Shows the limit of `schema` as the user types. `maxLength` would silently truncate a paste. */
export function LimitedTextField({
  schema,
  value,
  hint,
  error,
  ...inputProps
}: LimitedTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const limit = schema.maxLength ?? Infinity;
  const length = Array.from(value).length;
  const isNearLimit = length >= limit * COUNTER_THRESHOLD;
  return (
    <TextField
      {...inputProps}
      value={value}
      hint={isNearLimit ? t('forms.characterCount', { length, limit }) : hint}
      error={getMaxLengthError(t, schema, value) ?? error}
    />
  );
}
