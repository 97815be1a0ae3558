import type { Inspection } from '@toeboard/shared';
import { useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectChecklist, selectSitesById } from '../../store';

interface InspectionNames {
  checklistName: string;
  siteName: string | undefined;
}

/** Accepts an inspection or a run. */
export function useInspectionNames(
  inspection: Pick<Inspection, 'checklist_id' | 'checklist_version' | 'site_id'>,
): InspectionNames {
  const { getTerm } = useTerms();
  const checklist = useAppSelector((state) => selectChecklist(state, inspection));
  const site = useAppSelector(selectSitesById).get(inspection.site_id);
  return { checklistName: checklist?.name ?? getTerm('inspection'), siteName: site?.name };
}
