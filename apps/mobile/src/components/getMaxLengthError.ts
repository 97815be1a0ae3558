import type { TFunction } from 'i18next';
import type { ZodString } from 'zod';

/** Returns the message to show under the field, or undefined when `text` is within the limit. */
export function getMaxLengthError(
  t: TFunction,
  schema: ZodString,
  text: string,
): string | undefined {
  const isTooLong = schema.safeParse(text).error?.issues.some(({ code }) => code === 'too_big');
  return isTooLong ? t('forms.textTooLong', { limit: schema.maxLength }) : undefined;
}
