import type { TenantConfig } from '@toeboard/shared';
import type { TFunction } from 'i18next';
import type { Formatters } from './formatters';
import type { Locale } from './locale';
import type { Terms } from './terms';

/** What a function needs to describe a record in the user's words, for a screen or for a PDF. */
export interface LabelContext
  extends Terms, Pick<Formatters, 'formatDate' | 'formatDayAndDate' | 'formatDateTime'> {
  t: TFunction;
  locale: Locale;
  config: TenantConfig | null;
}

export function getSiteName({ t, config }: LabelContext, siteId: string): string {
  const site = config?.sites.find(({ id }) => id === siteId);
  return site?.name ?? t('reportDetail.history.unknownSite');
}

export function findUserName({ config }: LabelContext, userId: string | null): string | undefined {
  return config?.users.find(({ id }) => id === userId)?.name;
}

/** A record can name a user who was added after the configuration was cached. */
export function getUserName(context: LabelContext, userId: string | null): string {
  return findUserName(context, userId) ?? context.t('actions.unknownName');
}
