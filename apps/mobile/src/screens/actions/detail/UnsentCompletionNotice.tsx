import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAppSelector, useFocusedSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { hasDraftContent, selectAction, selectRecordDraft, selectUser } from '../../../store';
import { findCompletionConflict } from '../completion/completionConflict';

/** Says that the user has a completion draft for the action, and whether it can still be sent. */
export function UnsentCompletionNotice({ actionId }: { actionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const action = useAppSelector((state) => selectAction(state, actionId));
  const draft = useFocusedSelector((state) =>
    selectRecordDraft(state, actionId, 'action_completion'),
  );
  if (!draft || !hasDraftContent(draft)) return null;

  // Mark done resumes the draft at the version on screen.
  const conflict = findCompletionConflict(user, action, (action ?? draft).status_version);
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
