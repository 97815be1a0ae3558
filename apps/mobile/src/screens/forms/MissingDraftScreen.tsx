import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../components';

export function MissingDraftScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <EmptyState
        icon="document-text"
        tone="neutral"
        title={t('reports.drafts.missingTitle')}
        message={t('reports.drafts.missingMessage')}
      />
    </Screen>
  );
}
