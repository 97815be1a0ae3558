import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectRefusedRun, selectRunConflict, selectUnfinishedRun } from '../../../store';

/** Explains a run on this phone, finished or not, that can no longer complete the inspection. */
export function ConflictingRunNotice({
  inspectionId,
}: {
  inspectionId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const refusedRun = useAppSelector((state) => selectRefusedRun(state, inspectionId));
  const unfinishedRunConflict = useAppSelector((state) => {
    const run = selectUnfinishedRun(state, inspectionId);
    return run && selectRunConflict(state, run.id);
  });
  const conflict = refusedRun?.conflict ?? unfinishedRunConflict;
  if (!conflict) return null;
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t(`inspections.conflict.${conflict}`, { inspection: getInlineTerm('inspection') })}
      message={t(`inspections.detail.${refusedRun ? 'refusedMessage' : 'keptRunMessage'}`)}
    />
  );
}
