import {
  getDateInTimeZone,
  type CorrectiveAction,
  type TenantConfig,
  type User,
} from '@toeboard/shared';
import { getTenantTimeZone } from '../../../i18n/getTenantTimeZone';
import type { LabelContext } from '../../../i18n/labelContext';
import { formatFullDate, formatTimeInZone } from '../../../i18n/localeFormats';
import { createTerms } from '../../../i18n/terms';
import type { EmbeddedPhoto } from './embedPhotos';

export type DocumentLanguage = Pick<LabelContext, 't' | 'locale'>;

export interface DocumentContext extends LabelContext {
  config: TenantConfig;
  /** Who creates the document. */
  user: User;
  createdAt: string;
  /** The date of `createdAt` in the tenant's time zone. */
  today: string;
  actions: CorrectiveAction[];
  photosById: Map<string, EmbeddedPhoto>;
  /** What a reader must know about the completeness of this copy. */
  warnings: string[];
  footnote: string | null;
}

/** A document is read later and elsewhere, so dates are absolute and in the tenant's zone. */
export function createDocumentLabels(
  { t, locale }: DocumentLanguage,
  config: TenantConfig,
): LabelContext {
  const timeZone = getTenantTimeZone(config);
  const formatDate: LabelContext['formatDate'] = (date) => formatFullDate(date, locale);
  return {
    t,
    locale,
    config,
    ...createTerms(t),
    formatDate,
    formatDayAndDate: formatDate,
    formatDateTime: (value) => {
      const instant = new Date(value);
      return t('common.dateTime', {
        date: formatDate(getDateInTimeZone(instant.toISOString(), timeZone)),
        time: formatTimeInZone(instant, locale, timeZone),
      });
    },
  };
}
