import { isActionOverdue } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_APPEARANCE } from '../../components';
import { useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectOpenActions, selectSitesById } from '../../store';
import { useTenantToday } from '../filters/useTenantToday';
import { RecordSectionsScreen } from '../records/RecordSectionsScreen';

/** The actions behind a total in Insights. A reviewer's cache holds every open action. */
export function InsightsActionsScreen({
  route,
}: RootStackScreenProps<'InsightsActions'>): ReactElement {
  const { total, siteId } = route.params;
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const today = useTenantToday();
  const sitesById = useAppSelector(selectSitesById);
  const records = useAppSelector(selectOpenActions)
    .filter(({ record }) => siteId === null || record.site_id === siteId)
    .filter(({ record }) => total === 'open' || isActionOverdue(record, today));
  const siteName = siteId === null ? undefined : sitesById.get(siteId)?.name;
  const terms = { actions: getInlineTerm('actions') };
  return (
    <RecordSectionsScreen
      title={t(`insights.stats.${total}`, terms)}
      sections={[{ heading: siteName, records }]}
      emptyState={{
        ...RECORD_APPEARANCE.action,
        title: t(`insights.actionList.emptyTitle.${total}`, terms),
        message: t('insights.actionList.emptyMessage', terms),
      }}
    />
  );
}
