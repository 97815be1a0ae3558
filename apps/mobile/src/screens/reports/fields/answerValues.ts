import {
  getAnswer,
  isAnswered,
  mergeAnswers,
  parseNumberInput,
  type Answers,
  type FieldValue,
  type TemplateField,
} from '@toeboard/shared';

/** Answers are held by field index, because react-hook-form reads a dot in a key as a path. */
export interface AnswerFormValues {
  answers: FieldValue[];
}

export function listAnswerValues(fields: TemplateField[], answers: Answers): FieldValue[] {
  return fields.map(({ key }) => getAnswer(answers, key));
}

/** Keys `values` by field, leaving each one as the user typed it. */
export function buildRawAnswers(fields: TemplateField[], values: FieldValue[]): Answers {
  return Object.fromEntries(fields.map(({ key }, index) => [key, values[index] ?? null]));
}

export function isNumberText(field: TemplateField, value: FieldValue): boolean {
  return field.kind === 'number' && typeof value === 'string' && isAnswered(value);
}

/** Converts validated `values` to a report's answers, which omit unanswered fields. */
export function parseAnswers(
  fields: TemplateField[],
  values: FieldValue[],
  decimalSeparator: string,
): Answers {
  const parsedValues = fields.map((field, index) => {
    const value = values[index] ?? null;
    if (!isNumberText(field, value)) return value;
    const result = parseNumberInput(String(value), decimalSeparator);
    if (!result.isValid) throw new Error(`answers.${field.key} must be a number: ${result.error}`);
    return result.value;
  });
  return mergeAnswers({}, buildRawAnswers(fields, parsedValues));
}
