import { useNavigation } from '@react-navigation/native';
import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { hasDraftContent, selectRecordDraft, selectUser } from '../../../store';
import { findCompletionConflict } from '../completion/completionConflict';

/** Says that the user has a completion draft for `action`, and whether it can still be sent. */
export function UnsentCompletionNotice({
  action,
}: {
  action: CorrectiveAction;
}): ReactElement | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const draft = useAppSelector((state) => selectRecordDraft(state, action.id, 'action_completion'));
  if (!draft || !hasDraftContent(draft)) return null;

  // Mark done resumes the draft at the version on screen.
  const conflict = findCompletionConflict(user, action, action.status_version);
  if (!conflict) {
    return (
      <Notice
        tone="info"
        title={t('actions.completion.unsentTitle')}
        message={t('actions.completion.unsentMessage')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t(`actions.completion.conflict.${conflict}`, { action: getInlineTerm('action') })}
      message={t('actions.completion.kept')}
      action={{
        label: t('actions.completion.openDraft'),
        onPress: () => navigation.navigate('ActionCompletion', { draftId: draft.id }),
      }}
    />
  );
}
