import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components';
import { useDevice, usePreferences, useToast } from '../../hooks';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/locale';
import type { Preferences } from '../../preferences/createPreferenceStore';
import { ReminderSettingRow } from '../reminders/ReminderSettingRow';
import { PreferenceRow } from './PreferenceRow';

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { preferences } = useDevice();
  const { theme, language } = usePreferences();
  const systemOption = { value: 'system', label: t('profile.systemPreference') } as const;

  function changePreferences(changes: Partial<Preferences>): void {
    const isStored = preferences.setPreferences(changes);
    if (!isStored) showToast({ variant: 'error', message: t('profile.preferenceNotSaved') });
  }

  return (
    <ListCard>
      <PreferenceRow
        icon="contrast"
        label={t('profile.theme.title')}
        options={[
          systemOption,
          { value: 'light', label: t('profile.theme.light') },
          { value: 'dark', label: t('profile.theme.dark') },
        ]}
        value={theme}
        onChange={(value) => changePreferences({ theme: value })}
      />
      <PreferenceRow
        icon="language"
        label={t('profile.language')}
        options={[
          systemOption,
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language}
        onChange={(value) => changePreferences({ language: value })}
      />
      <ReminderSettingRow />
    </ListCard>
  );
}
