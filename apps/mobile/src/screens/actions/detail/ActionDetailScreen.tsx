import { formatReference } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, DoubleTapGuard, Screen, ScreenHeader } from '../../../components';
import { useAppSelector, usePullToRefresh } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectAction, selectHasModule, selectHasRefusedWrite, selectUser } from '../../../store';
import { spacing } from '../../../theme';
import { MissingActionState } from '../MissingActionState';
import { SourceCard } from '../SourceCard';
import { ActionButtons } from './ActionButtons';
import { ActionHistoryCard } from './ActionHistoryCard';
import { listActionOperations } from './actionOperations';
import { ActionReasonSheet, type ReasonRequest } from './ActionReasonSheet';
import { ActionSummaryCard } from './ActionSummaryCard';
import { UnsentCompletionNotice } from './UnsentCompletionNotice';
import { VerifierNote } from './VerifierNote';
import { WorkDoneCard } from './WorkDoneCard';

export function ActionDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'ActionDetail'>): ReactElement {
  const { actionId } = route.params;
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const refreshControl = usePullToRefresh();
  const user = useAppSelector(selectUser);
  const action = useAppSelector((state) =>
    selectHasModule(state, 'actions') ? selectAction(state, actionId) : undefined,
  );
  const hasRefusedWrite = useAppSelector((state) => selectHasRefusedWrite(state, actionId));
  // Held here, so that the sheet keeps its text when a colleague's change removes the footer.
  const [reasonRequest, setReasonRequest] = useState<ReasonRequest | null>(null);

  const operations = action && !hasRefusedWrite ? listActionOperations(user, action) : [];
  // During verification the footer holds only the decision, and Edit moves to the header.
  const isDone = action?.status === 'done_pending_verification' && !hasRefusedWrite;
  const footerOperations = operations.filter((operation) => !isDone || operation !== 'edit');

  const header = (
    <ScreenHeader
      title={t('actions.detail.title', {
        action: getTerm('action'),
        reference: formatReference(actionId),
      })}
      onBack={navigation.goBack}
      trailing={
        isDone &&
        operations.includes('edit') && (
          <Button
            variant="text"
            label={t('actions.operations.edit')}
            onPress={() => navigation.navigate('ActionEdit', { actionId })}
          />
        )
      }
    />
  );

  const footer =
    action && (isDone || operations.length > 0) ? (
      <DoubleTapGuard
        contentKey={`${action.status_version}:${reasonRequest?.transition}`}
        style={styles.footer}
      >
        {isDone && !operations.includes('verify') && <VerifierNote action={action} />}
        {footerOperations.length > 0 && (
          <ActionButtons
            action={action}
            operations={footerOperations}
            onRequestReason={setReasonRequest}
          />
        )}
      </DoubleTapGuard>
    ) : undefined;

  return (
    <>
      <Screen header={header} footer={footer} refreshControl={refreshControl}>
        {action ? (
          <>
            <ActionSummaryCard action={action} />
            {action.source_id !== null && (
              <SourceCard isLink sourceType={action.source_type} sourceId={action.source_id} />
            )}
            <WorkDoneCard action={action} />
            <ActionHistoryCard action={action} />
          </>
        ) : (
          <>
            <UnsentCompletionNotice actionId={actionId} />
            <MissingActionState />
          </>
        )}
      </Screen>
      {reasonRequest && (
        <ActionReasonSheet {...reasonRequest} onClose={() => setReasonRequest(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
