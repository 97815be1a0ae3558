import { isReviewer } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Screen, ScreenHeader } from '../../../components';
import { useAppSelector, useToday } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { TabScreenProps } from '../../../navigation/types';
import { selectUser } from '../../../store';
import { spacing } from '../../../theme';
import type { ListScope } from '../../filters/listScope';
import { ScopeChips } from '../../filters/ScopeChips';
import { CardList } from '../../records/CardList';
import { EmptyRecordList } from '../../records/EmptyRecordList';
import { ListHeading } from '../../records/ListHeading';
import { RecordListNotices } from '../../records/RecordListNotices';
import { InspectionCard } from '../InspectionCard';
import { RunCard } from '../RunCard';
import { AdHocSheet } from '../sheets/AdHocSheet';
import { ScheduleSheet } from '../sheets/ScheduleSheet';
import { selectInspectionRows, type InspectionRow } from './inspectionRows';
import { RefusedRunCard } from './RefusedRunCard';

function InspectionListRow({ row }: { row: InspectionRow }): ReactElement {
  const { t } = useTranslation();
  switch (row.type) {
    case 'heading':
      return (
        <ListHeading
          isCompact
          title={t(`inspections.list.section.${row.section}`)}
          count={['cancelled', 'completed'].includes(row.section) ? undefined : row.rowCount}
        />
      );
    case 'inspection':
      return <InspectionCard inspection={row.inspection} />;
    case 'run':
      return <RunCard run={row.run} />;
    case 'refused_run':
      return <RefusedRunCard refusedRun={row.refusedRun} />;
  }
}

export function InspectionsScreen({ navigation }: TabScreenProps<'Inspections'>): ReactElement {
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const today = useToday();
  const user = useAppSelector(selectUser);
  const [selectedScope, setSelectedScope] = useState<ListScope>('mine');
  const [openSheet, setOpenSheet] = useState<'ad_hoc' | 'schedule' | null>(null);
  const canSchedule = isReviewer(user.role);
  const scope = canSchedule ? selectedScope : 'mine';
  const rows = useAppSelector((state) => selectInspectionRows(state, scope, today));

  function showScheduledInspection(assigneeId: string): void {
    setOpenSheet(null);
    if (assigneeId !== user.id) setSelectedScope('everyone');
  }

  const scopeChips = (
    <View role="radiogroup" aria-label={t('inspections.list.scope.label')} style={styles.scopes}>
      <ScopeChips value={scope} onChange={setSelectedScope} />
    </View>
  );
  const footer = (
    <ButtonRow>
      {canSchedule && (
        <Button
          variant="tinted"
          label={t('inspections.list.schedule')}
          onPress={() => setOpenSheet('schedule')}
        />
      )}
      <Button icon="add" label={t('inspections.adHoc')} onPress={() => setOpenSheet('ad_hoc')} />
    </ButtonRow>
  );

  return (
    <Screen
      header={<ScreenHeader title={getTerm('inspections')} />}
      footer={footer}
      isScrollable={false}
    >
      <CardList
        rows={rows}
        renderRow={(row) => <InspectionListRow row={row} />}
        header={
          <>
            <RecordListNotices onOpenQueue={() => navigation.navigate('Sync')} />
            {canSchedule && scopeChips}
          </>
        }
        emptyState={
          <EmptyRecordList
            icon="clipboard"
            tone="success"
            title={t('inspections.list.emptyTitle', { inspections: getInlineTerm('inspections') })}
            message={t(`inspections.list.emptyMessage.${canSchedule ? scope : 'worker'}`)}
          />
        }
      />
      {openSheet === 'ad_hoc' && <AdHocSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'schedule' && (
        <ScheduleSheet onScheduled={showScheduledInspection} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: -spacing.xs },
});
