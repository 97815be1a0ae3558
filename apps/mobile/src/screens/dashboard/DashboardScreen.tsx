import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConnectivityBanner, Notice, Screen, StatusNotices } from '../../components';
import { useAppSelector, usePullToRefresh } from '../../hooks';
import type { TabScreenProps } from '../../navigation/types';
import { selectConfig, selectHasModule, type RootState } from '../../store';
import { selectAreRecordsStale } from '../records/loadState';
import { ReminderOfferCard } from '../reminders/ReminderOfferCard';
import { CountTileGrid } from './CountTileGrid';
import { DashboardHeader } from './DashboardHeader';
import { UpNextList } from './UpNextList';

/** With no configuration the modules are unknown, and New report explains what to do. */
function selectCanOpenNewReport(state: RootState): boolean {
  return selectConfig(state) === null || selectHasModule(state, 'reports');
}

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();
  const canOpenNewReport = useAppSelector(selectCanOpenNewReport);
  const isStale = useAppSelector(selectAreRecordsStale);

  const newReportButton = (
    <Button
      icon="add-circle"
      label={t('common.newReport')}
      onPress={() => navigation.navigate('NewReport')}
    />
  );

  return (
    <Screen
      header={<DashboardHeader />}
      footer={canOpenNewReport ? newReportButton : undefined}
      refreshControl={refreshControl}
    >
      <ConnectivityBanner onPress={() => navigation.navigate('Sync')} />
      <StatusNotices />
      {isStale && <Notice tone="warning" icon="warning" message={t('dashboard.refreshFailed')} />}
      <CountTileGrid />
      <ReminderOfferCard />
      <UpNextList />
    </Screen>
  );
}
