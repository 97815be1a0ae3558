import { isReviewer } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RECORD_APPEARANCE } from '../../components';
import { useAppSelector, useToday } from '../../hooks';
import { useTerms } from '../../i18n';
import type { RootStackScreenProps } from '../../navigation/types';
import {
  selectActionsToVerify,
  selectDueInspections,
  selectHasModule,
  selectMyOpenActions,
  selectReportsToClose,
  selectReportsToReview,
  selectUser,
} from '../../store';
import { useRaiseAction } from '../actions';
import { RecordSectionsScreen } from './RecordSectionsScreen';

function OpenActionList(): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const raiseAction = useRaiseAction();
  const records = useAppSelector(selectMyOpenActions);
  const hasActionsModule = useAppSelector((state) => selectHasModule(state, 'actions'));
  const actions = getInlineTerm('actions');
  const raiseButton = (
    <Button
      icon="add-circle"
      label={t('actions.raise', { action: getInlineTerm('action') })}
      onPress={() => raiseAction()}
    />
  );
  return (
    <RecordSectionsScreen
      title={t('dashboard.actions.label', { actions })}
      sections={[{ records }]}
      emptyState={{
        ...RECORD_APPEARANCE.action,
        title: t('records.openActions.emptyTitle', { actions }),
        message: t('records.openActions.emptyMessage'),
      }}
      footer={hasActionsModule ? raiseButton : undefined}
    />
  );
}

function ApprovalList(): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { role } = useAppSelector(selectUser);
  const reportsToReview = useAppSelector(selectReportsToReview);
  const actionsToVerify = useAppSelector(selectActionsToVerify);
  const reportsToClose = useAppSelector(selectReportsToClose);
  return (
    <RecordSectionsScreen
      title={t(isReviewer(role) ? 'dashboard.approvals.label' : 'dashboard.approvals.workerLabel')}
      sections={[
        { heading: t('records.approvals.toReview'), records: reportsToReview },
        {
          heading: t('records.approvals.toVerify', { actions: getTerm('actions') }),
          records: actionsToVerify,
        },
        { heading: t('records.approvals.toClose'), records: reportsToClose },
      ]}
      emptyState={{
        icon: 'checkmark-done',
        tone: 'success',
        title: t('records.approvals.emptyTitle'),
        message: t('records.approvals.emptyMessage'),
      }}
    />
  );
}

function DueInspectionList(): ReactElement {
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const today = useToday();
  const inspections = useAppSelector((state) => selectDueInspections(state, today));
  return (
    <RecordSectionsScreen
      title={t('dashboard.inspections.label', { inspections: getTerm('inspections') })}
      sections={[{ records: inspections.map((record) => ({ table: 'inspections', record })) }]}
      emptyState={{
        ...RECORD_APPEARANCE.inspection,
        title: t('records.dueInspections.emptyTitle', {
          inspections: getInlineTerm('inspections'),
        }),
        message: t('records.dueInspections.emptyMessage'),
      }}
    />
  );
}

const LIST_BY_NAME = {
  open_actions: OpenActionList,
  approvals: ApprovalList,
  due_inspections: DueInspectionList,
};

/** The records behind one of the Dashboard's counts. */
export function RecordListScreen({ route }: RootStackScreenProps<'RecordList'>): ReactElement {
  const List = LIST_BY_NAME[route.params.list];
  return <List />;
}
