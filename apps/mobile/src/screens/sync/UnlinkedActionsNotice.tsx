import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RECORD_APPEARANCE } from '../../components';
import { useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectDependentActionCount } from './queueCardSelectors';

/** Says what happens to the actions raised from a record when its queue items are removed. */
export function UnlinkedActionsNotice({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const count = useAppSelector((state) => selectDependentActionCount(state, recordId));
  if (count === 0) return null;
  const noun = getInlineTerm(count === 1 ? 'action' : 'actions');
  return (
    <Notice {...RECORD_APPEARANCE.action} message={t('sync.unlinkedActions', { count, noun })} />
  );
}
