import {
  createTextSchema,
  isValidAnswer,
  LIMITS,
  MAX_NUMBER_DIGIT_COUNT,
  parseNumberInput,
  titleSchema,
  type FieldValue,
  type TemplateField,
} from '@toeboard/shared';
import type { TFunction } from 'i18next';
import { getMaxLengthError } from '../../../components';
import { isNumberText } from './answerValues';

// Each function returns the message to show under the field, or undefined for a valid value.

export const textAnswerSchema = createTextSchema(LIMITS.textLength);

export function getTitleError(t: TFunction, title: string): string | undefined {
  if (titleSchema.safeParse(title).success) return undefined;
  return (
    getMaxLengthError(t, titleSchema, title) ??
    t('reports.errors.titleTooShort', { limit: LIMITS.titleMinLength })
  );
}

function getNumberError(t: TFunction, text: string, decimalSeparator: string): string | undefined {
  const result = parseNumberInput(text, decimalSeparator);
  if (result.isValid) return undefined;
  return t(`reports.errors.number.${result.error}`, {
    decimalSeparator,
    limit: MAX_NUMBER_DIGIT_COUNT,
  });
}

export function getAnswerError(
  t: TFunction,
  field: TemplateField,
  value: FieldValue,
  decimalSeparator: string,
): string | undefined {
  const missingAnswerError = t(`reports.errors.answer.${field.kind}`);
  if (typeof value !== 'string')
    return isValidAnswer(field, value) ? undefined : missingAnswerError;
  if (isNumberText(field, value)) return getNumberError(t, value, decimalSeparator);

  // The server validates the parsed text, which is blank if every character was unstorable.
  const parsedText = textAnswerSchema.safeParse(value);
  if (!parsedText.success) return getMaxLengthError(t, textAnswerSchema, value);
  return isValidAnswer(field, parsedText.data) ? undefined : missingAnswerError;
}
