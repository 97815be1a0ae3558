import { useQuery } from '@tanstack/react-query';
import type { InsightsQuery } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState, Notice, Screen, ScreenHeader } from '../../components';
import { useAppDispatch, useAppSelector, usePullToRefresh, useRetryAdvice } from '../../hooks';
import { useFormatters, useTerms } from '../../i18n';
import type { RootStackScreenProps } from '../../navigation/types';
import { callBackend, requestSync, selectIsOffline } from '../../store';
import { FilterChipRow } from '../filters/FilterChipRow';
import { PeriodFilter } from '../filters/PeriodFilter';
import { getRecentWeeks } from '../filters/periods';
import { SiteFilter } from '../filters/SiteFilter';
import { useTenantToday } from '../filters/useTenantToday';
import { InsightsContent } from './InsightsContent';
import { hasAnyRecords } from './insightTotals';

const DEFAULT_WEEK_COUNT = 12;

export function InsightsScreen({ navigation }: RootStackScreenProps<'Insights'>): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const { formatDateTime } = useFormatters();
  const dispatch = useAppDispatch();
  const advice = useRetryAdvice();
  const refreshControl = usePullToRefresh();
  const isOffline = useAppSelector(selectIsOffline);
  const [period, setPeriod] = useState(getRecentWeeks(useTenantToday(), DEFAULT_WEEK_COUNT));
  const [siteId, setSiteId] = useState<string | null>(null);
  const query: InsightsQuery = { ...period, site_id: siteId ?? undefined };
  const {
    data: insights,
    dataUpdatedAt,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['insights', query],
    queryFn: ({ signal }) =>
      dispatch(callBackend((backend, options) => backend.getInsights(query, options), signal)),
  });

  function renderContent(): ReactElement {
    if (insights && hasAnyRecords(insights))
      return <InsightsContent insights={insights} period={period} siteId={siteId} />;
    if (insights) {
      const message = t('insights.empty.message', { site: getInlineTerm('site') });
      return <EmptyState icon="stats-chart" title={t('insights.empty.title')} message={message} />;
    }
    if (isOffline) {
      return (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={t('insights.offline.title')}
          message={t('insights.offline.message')}
          action={{ label: t('common.tryAgain'), onPress: () => dispatch(requestSync()) }}
        />
      );
    }
    if (!isError) return <LoadingState message={t('insights.loading')} />;
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('insights.failed')}
        message={advice}
        action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('insights.title')} onBack={navigation.goBack} />}
      refreshControl={refreshControl}
    >
      <FilterChipRow>
        <PeriodFilter period={period} onChange={setPeriod} />
        <SiteFilter siteId={siteId} onChange={setSiteId} />
      </FilterChipRow>
      {insights && (isOffline || isError) && (
        <Notice
          tone="warning"
          icon={isOffline ? 'cloud-offline' : 'warning'}
          message={t(`insights.stale.${isOffline ? 'offline' : 'failed'}`, {
            time: formatDateTime(dataUpdatedAt, { isInline: true }),
          })}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
