import { useNavigation } from '@react-navigation/native';
import { noteSchema } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  IconDisc,
  LimitedTextField,
  ListRow,
  Notice,
  RECORD_APPEARANCE,
} from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectAction, submitActionCompletion, type ActionCompletionDraft } from '../../../store';
import { DraftFormScreen } from '../../forms/DraftFormScreen';
import { DraftMediaField } from '../../media';
import { ReasonNotice } from '../ReasonNotice';
import { useAutosavedForm } from '../useAutosavedForm';
import { selectCompletionConflict } from './completionConflict';

interface CompletionFormProps {
  initialDraft: ActionCompletionDraft;
}

export function CompletionForm({ initialDraft }: CompletionFormProps): ReactElement {
  const { id: draftId, record_id: actionId } = initialDraft;
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation<RootStackScreenProps<'ActionCompletion'>['navigation']>();
  const action = useAppSelector((state) => selectAction(state, actionId));
  const conflict = useAppSelector((state) => selectCompletionConflict(state, draftId));
  const { form, submission } = useAutosavedForm(
    initialDraft,
    submitActionCompletion,
    t('actions.completion.success'),
  );
  const { field, fieldState } = useController({
    control: form.control,
    name: 'completion_note',
    rules: {
      validate: (note) => noteSchema.safeParse(note).success || t('actions.errors.noteRequired'),
    },
  });
  const terms = { action: getInlineTerm('action') };
  const existingMediaCount = action?.media.length ?? 0;
  const reviewButton = {
    label: t('actions.completion.review'),
    onPress: () => navigation.popTo('ActionDetail', { actionId }),
  };

  return (
    <DraftFormScreen
      draftId={draftId}
      submission={submission}
      submitCount={form.formState.submitCount}
      title={t('actions.operations.complete')}
      disabledReason={conflict ? t('actions.completion.cannotSend') : undefined}
    >
      {conflict && (
        <Notice
          tone="danger"
          title={t(`actions.completion.conflict.${conflict}`, terms)}
          message={t('actions.completion.kept')}
          action={conflict === 'missing' ? undefined : reviewButton}
        />
      )}
      <Card>
        <ListRow
          leading={<IconDisc {...RECORD_APPEARANCE.action} />}
          title={action?.title ?? initialDraft.action_title}
        />
        {action && <ReasonNotice action={action} />}
      </Card>
      <LimitedTextField
        multiline
        schema={noteSchema}
        label={t('actions.completion.note')}
        hint={t('forms.required')}
        placeholder={t('actions.completion.notePlaceholder')}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <DraftMediaField draftId={draftId} />
      {existingMediaCount > 0 && (
        <AppText variant="caption" tone="neutral">
          {t('actions.completion.existingMedia', { ...terms, count: existingMediaCount })}
        </AppText>
      )}
    </DraftFormScreen>
  );
}
