import { useNavigation } from '@react-navigation/native';
import type { CorrectiveAction } from '@toeboard/shared';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components';
import { useAppDispatch, useIsNarrowWindow, useQueueCommand } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { enqueueTransition, startActionCompletion } from '../../../store';
import { spacing } from '../../../theme';
import type { ActionOperation } from './actionOperations';
import type { ReasonRequest } from './ActionReasonSheet';

interface ActionButtonsProps {
  action: CorrectiveAction;
  operations: ActionOperation[];
  onRequestReason: (request: ReasonRequest) => void;
}

type ButtonProps = Omit<ComponentProps<typeof Button>, 'label'>;

export function ActionButtons({
  action,
  operations,
  onRequestReason,
}: ActionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runCommand, isRunning } = useQueueCommand();
  // In a narrow window, Reopen and Verify share a row only without the icon.
  const icon = useIsNarrowWindow() ? undefined : 'checkmark';

  function openCompletionForm(): void {
    navigation.navigate('ActionCompletion', { draftId: dispatch(startActionCompletion(action)) });
  }

  function verifyAction(): void {
    const command = enqueueTransition(action.id, {
      table: 'corrective_actions',
      transition: 'close',
      status_version: action.status_version,
    });
    void runCommand(command, t('actions.close.success', { action: getTerm('action') }));
  }

  const propsByOperation: Record<ActionOperation, ButtonProps> = {
    close: { variant: 'danger', onPress: () => onRequestReason({ transition: 'close', action }) },
    reopen: { variant: 'tinted', onPress: () => onRequestReason({ transition: 'reopen', action }) },
    edit: {
      variant: 'tinted',
      onPress: () => navigation.navigate('ActionEdit', { actionId: action.id }),
    },
    verify: { icon, isLoading: isRunning, onPress: verifyAction, style: styles.main },
    complete: { icon, onPress: openCompletionForm, style: styles.main },
  };

  return (
    <View style={styles.row}>
      {operations.map((operation) => (
        <Button
          key={operation}
          label={t(`actions.operations.${operation}`, { action: getInlineTerm('action') })}
          style={styles.secondary}
          {...propsByOperation[operation]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  secondary: { flexGrow: 1, minWidth: 96 },
  main: { flexGrow: 20, flexShrink: 1 },
});
