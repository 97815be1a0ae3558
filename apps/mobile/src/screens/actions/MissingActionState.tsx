import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { useTerms } from '../../i18n';

export function MissingActionState(): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="hammer"
      tone="neutral"
      title={t('actions.detail.missingTitle', { action: getInlineTerm('action') })}
      message={t('actions.detail.missingMessage')}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
