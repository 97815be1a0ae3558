import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectHasModule } from '../../store';
import { selectIsCloseBlockedByActions } from './queueCardSelectors';

/** The notice for a report that the server did not close because of its actions. Otherwise null. */
export function useOpenActionsText(recordId: string): { title: string; message: string } | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const isBlocked = useAppSelector((state) => selectIsCloseBlockedByActions(state, recordId));
  const hasActionsModule = useAppSelector((state) => selectHasModule(state, 'actions'));
  if (!isBlocked) return null;

  const terms = { actions: getInlineTerm('actions') };
  return hasActionsModule
    ? { title: t('sync.error.conflict'), message: t('sync.openActions.visible', terms) }
    : { title: t('sync.openActions.hiddenTitle'), message: t('sync.openActions.hidden', terms) };
}
