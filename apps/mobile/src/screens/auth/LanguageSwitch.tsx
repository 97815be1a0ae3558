import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { useDevice, useLocale } from '../../hooks';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/locale';
import { spacing } from '../../theme';

/** Offers each language other than the current one. */
export function LanguageSwitch(): ReactElement {
  const { preferences } = useDevice();
  const currentLanguage = useLocale().language;
  return (
    <View style={styles.row}>
      {LANGUAGES.filter((language) => language !== currentLanguage).map((language) => (
        <Button
          key={language}
          variant="text"
          icon="language"
          label={LANGUAGE_NAMES[language]}
          onPress={() => preferences.setPreferences({ language })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, marginTop: spacing.sm },
});
