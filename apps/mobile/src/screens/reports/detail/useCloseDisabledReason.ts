import { countOpenActions } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectCloseOutRole, selectLinkedActions, selectUser } from '../../../store';

export function useCloseDisabledReason(reportId: string): string | undefined {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const user = useAppSelector(selectUser);
  const closeOutRole = useAppSelector(selectCloseOutRole);
  const count = useAppSelector((state) => countOpenActions(selectLinkedActions(state, reportId)));
  const terms = { action: getInlineTerm('action'), actions: getInlineTerm('actions') };

  if (closeOutRole !== user.role) {
    return t('reportDetail.footer.closedByRole', { ...terms, role: getInlineTerm(closeOutRole) });
  }
  return count > 0 ? t('reportDetail.footer.openActions', { ...terms, count }) : undefined;
}
