import { useNavigation } from '@react-navigation/native';
import { canEditAction, type CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../../components';
import { useAppSelector, type QueueCommand } from '../../../hooks';
import { useTerms } from '../../../i18n';
import {
  enqueueActionEdit,
  listChangedActionFields,
  selectAction,
  selectHasRefusedWrite,
  selectUser,
  type ActionDraftValues,
  type RootState,
} from '../../../store';
import { EditFormScreen } from '../../forms';
import { ActionFields } from './ActionFields';

function selectIsEditable(state: RootState, actionId: string): boolean {
  const action = selectAction(state, actionId);
  if (!action || selectHasRefusedWrite(state, actionId)) return false;
  return canEditAction(selectUser(state), action);
}

/** `initialAction` is the action as it was when the form opened. */
export function ActionEditForm({
  initialAction,
}: {
  initialAction: CorrectiveAction;
}): ReactElement {
  const { id, source_id, title, description, owner_id, due_date, site_id } = initialAction;
  const initialValues = { title, description, owner_id, due_date, site_id };
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const isEditable = useAppSelector((state) => selectIsEditable(state, id));
  const form = useForm<ActionDraftValues>({ defaultValues: initialValues });
  const terms = { action: getInlineTerm('action') };

  function buildCommand(values: ActionDraftValues): QueueCommand | null {
    if (listChangedActionFields(initialValues, values).length === 0) return null;
    return enqueueActionEdit(id, initialValues, values);
  }

  return (
    <EditFormScreen
      form={form}
      header={<ScreenHeader title={t('actions.edit.heading', terms)} onBack={navigation.goBack} />}
      buildCommand={buildCommand}
      successTitle={t('actions.edit.success', { action: getTerm('action') })}
      disabledReason={isEditable ? undefined : t('actions.edit.unavailable', terms)}
    >
      <ActionFields form={form} isLinked={source_id !== null} savedDueDate={due_date} />
    </EditFormScreen>
  );
}
