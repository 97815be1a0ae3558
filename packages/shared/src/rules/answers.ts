import type { FieldErrors } from '../errors';
import type { TemplateField } from '../schemas/config';
import { dateSchema } from '../schemas/primitives';
import type { FieldValue } from '../schemas/recordBase';
import type { Answers } from '../schemas/report';

/** Returns null for a missing key, including keys that objects inherit, such as `constructor`. */
export function getAnswer(answers: Answers, key: string): FieldValue {
  return Object.hasOwn(answers, key) ? (answers[key] ?? null) : null;
}

/** `false` and `0` are answers; blank text is not. */
export function isAnswered(value: FieldValue): boolean {
  return typeof value === 'string' ? value.trim() !== '' : value !== null;
}

export function isValidAnswer(field: TemplateField, value: FieldValue): boolean {
  if (!isAnswered(value)) return !field.required;
  switch (field.kind) {
    case 'text':
      return typeof value === 'string';
    case 'number':
      return typeof value === 'number';
    case 'bool':
      return typeof value === 'boolean';
    case 'date':
      return dateSchema.safeParse(value).success;
    case 'choice':
      return typeof value === 'string' && (field.options ?? []).includes(value);
  }
}

function describeExpectedAnswer(field: TemplateField): string {
  switch (field.kind) {
    case 'text':
      return 'must be a string';
    case 'number':
      return 'must be a number';
    case 'bool':
      return 'must be a boolean';
    case 'date':
      return 'must be a date in the format YYYY-MM-DD';
    case 'choice':
      return `must be one of ${JSON.stringify(field.options ?? [])}`;
  }
}

/** Returns an entry, keyed `answers.<key>`, for each missing, mistyped or unknown answer. */
export function validateAnswers(fields: TemplateField[], answers: Answers): FieldErrors {
  const errors: FieldErrors = {};
  for (const field of fields) {
    const value = getAnswer(answers, field.key);
    if (isValidAnswer(field, value)) continue;
    errors[`answers.${field.key}`] = isAnswered(value)
      ? describeExpectedAnswer(field)
      : 'is required';
  }
  const fieldKeys = new Set(fields.map((field) => field.key));
  for (const key of Object.keys(answers)) {
    if (!fieldKeys.has(key)) errors[`answers.${key}`] = 'is not a field of this template version';
  }
  return errors;
}

/** Applies `changes` key by key, and drops the keys that end up unanswered. */
export function mergeAnswers(answers: Answers, changes: Answers): Answers {
  const entries = Object.entries({ ...answers, ...changes });
  return Object.fromEntries(entries.filter(([, value]) => isAnswered(value)));
}

/** The changes that turn `before` into `after`. A removed answer is null. */
export function diffAnswers(before: Answers, after: Answers): Answers {
  const changedKeys = Object.keys({ ...before, ...after }).filter(
    (key) => getAnswer(before, key) !== getAnswer(after, key),
  );
  return Object.fromEntries(changedKeys.map((key) => [key, getAnswer(after, key)]));
}
