import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAppSelector, useToday } from '../../../hooks';
import {
  selectActiveChecklists,
  selectConfig,
  selectMetadata,
  type ScheduleFields,
} from '../../../store';
import { findDefaultSite } from '../../reports/fields/sitePreselection';

/** A form that preselects the only checklist, and the last site used or the only one. */
export function useNewInspectionForm(): UseFormReturn<ScheduleFields> {
  const today = useToday();
  const checklists = useAppSelector(selectActiveChecklists);
  const sites = useAppSelector(selectConfig)?.sites ?? [];
  const lastSiteId = useAppSelector(selectMetadata).last_site_id;
  return useForm<ScheduleFields>({
    defaultValues: {
      checklist_id: checklists.length === 1 ? checklists[0]?.id : undefined,
      site_id: findDefaultSite(sites, lastSiteId)?.id,
      scheduled_for: today,
    },
  });
}
