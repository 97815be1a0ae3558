import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, ListCard, ListRow, Screen, ScreenHeader } from '../../components';
import { useAppSelector } from '../../hooks';
import { useFormatters, useTerms } from '../../i18n';
import type { TabScreenProps } from '../../navigation/types';
import { selectConfig, selectMetadata, selectUser } from '../../store';
import { AppVersionRow } from './AppVersionRow';
import { PreferencesCard } from './PreferencesCard';
import { ProfileRow } from './ProfileRow';
import { SignOutButton } from './SignOutButton';
import { UserCard } from './UserCard';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { formatDateTime } = useFormatters();
  const user = useAppSelector(selectUser);
  const config = useAppSelector(selectConfig);
  const refreshedAt = useAppSelector((state) => selectMetadata(state).config_refreshed_at);

  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />} footer={<SignOutButton />}>
      <UserCard user={user} />
      <ListCard>
        <ProfileRow icon="id-card" label={t('profile.role')} value={getTerm(user.role)} />
        {config && (
          <ProfileRow
            icon="business"
            label={t('profile.organisation')}
            value={config.tenant.name}
          />
        )}
      </ListCard>
      <PreferencesCard />
      <ListCard>
        <ListRow
          title={t('profile.password.title')}
          leading={<IconDisc icon="key" tone="info" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      <ListCard>
        <ProfileRow
          icon="cloud-download"
          label={t('profile.configRefreshed')}
          value={refreshedAt ? formatDateTime(refreshedAt) : t('profile.neverRefreshed')}
        />
        <AppVersionRow />
      </ListCard>
    </Screen>
  );
}
