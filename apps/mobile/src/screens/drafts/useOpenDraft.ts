import { useNavigation } from '@react-navigation/native';
import type { ListedDraft } from '../../store';

const ROUTE_BY_DRAFT_KIND = {
  new_report: 'ReportForm',
  report_edit: 'ReportForm',
  report_media: 'ReportMedia',
  new_action: 'ActionForm',
  action_completion: 'ActionCompletion',
  inspection_run: 'InspectionRun',
} as const;

/** Returns a function that resumes any draft in its form. */
export function useOpenDraft(): (draft: ListedDraft) => void {
  const navigation = useNavigation();
  return function openDraft({ kind, id }) {
    navigation.navigate(ROUTE_BY_DRAFT_KIND[kind], { draftId: id });
  };
}
