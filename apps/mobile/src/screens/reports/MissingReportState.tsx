import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function MissingReportState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="document-outline"
      title={t('reportDetail.missing.title')}
      message={t('reportDetail.missing.message')}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
