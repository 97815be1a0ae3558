import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { useDevice } from '../../hooks';
import { ProfileRow } from './ProfileRow';

export function AppVersionRow(): ReactElement {
  const { t } = useTranslation();
  const { buildNumber } = useDevice();
  const value =
    buildNumber === null ? version : t('profile.versionWithBuild', { version, buildNumber });
  return <ProfileRow icon="information-circle" label={t('profile.version')} value={value} />;
}
