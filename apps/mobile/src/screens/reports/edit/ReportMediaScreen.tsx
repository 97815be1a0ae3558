import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootStackScreenProps } from '../../../navigation/types';
import { MissingDraftScreen, useInitialDraft } from '../../forms';
import { MediaForm } from './MediaForm';

export function ReportMediaScreen({ route }: RootStackScreenProps<'ReportMedia'>): ReactElement {
  const { t } = useTranslation();
  const initialDraft = useInitialDraft(route.params.draftId, 'report_media');
  if (!initialDraft) return <MissingDraftScreen title={t('reports.media.title')} />;
  return <MediaForm key={initialDraft.id} initialDraft={initialDraft} />;
}
