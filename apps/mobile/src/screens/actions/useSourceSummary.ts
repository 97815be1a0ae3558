import { useNavigation } from '@react-navigation/native';
import { formatReference, type CorrectiveAction } from '@toeboard/shared';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { RECORD_APPEARANCE, type IconAppearance } from '../../components';
import { useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectAnswerSource, selectReport } from '../../store';

interface SourceSummary {
  appearance: IconAppearance;
  title: string;
  /** Absent when the source is not cached. The cache holds only records that the user may see. */
  openSource?: () => void;
}

/** Returns to the source's screen if it is already in the stack, instead of opening a second one. */
const NAVIGATION_OPTIONS = { pop: true };

export function useSourceSummary(
  sourceType: CorrectiveAction['source_type'],
  sourceId: string,
): SourceSummary {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const navigation = useNavigation();
  const report = useAppSelector((state) => selectReport(state, sourceId));
  const answer = useAppSelector((state) => selectAnswerSource(state, sourceId), shallowEqual);

  if (report) {
    return {
      appearance: RECORD_APPEARANCE[report.type],
      title: report.title,
      openSource: () =>
        navigation.navigate('ReportDetail', { reportId: sourceId }, NAVIGATION_OPTIONS),
    };
  }
  if (answer) {
    const { checklistName, itemNumber, inspectionId, runId } = answer;
    return {
      appearance: RECORD_APPEARANCE.inspection,
      title: t('actions.source.item', { checklist: checklistName, number: itemNumber }),
      openSource: () =>
        runId === null
          ? navigation.navigate('InspectionDetail', { inspectionId }, NAVIGATION_OPTIONS)
          : navigation.navigate('InspectionRun', { draftId: runId }, NAVIGATION_OPTIONS),
    };
  }
  if (sourceType === 'report') {
    return {
      appearance: { icon: 'document-text', tone: 'neutral' },
      title: t('actions.source.report', { reference: formatReference(sourceId) }),
    };
  }
  return {
    appearance: RECORD_APPEARANCE.inspection,
    title: t('actions.source.unknownItem', { inspection: getTerm('inspection') }),
  };
}
