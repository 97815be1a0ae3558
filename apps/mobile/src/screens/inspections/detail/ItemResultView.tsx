import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, StatusChip } from '../../../components';
import { spacing } from '../../../theme';
import { MediaGallery } from '../../media';
import { AnswerActionList } from '../AnswerActionList';
import { RESULT_APPEARANCE } from '../resultAppearance';
import type { ItemResult } from './resultRows';

export function ItemResultView({ item }: { item: ItemResult }): ReactElement {
  const { t } = useTranslation();
  const { id, number, text, result, note, media } = item;
  const hasFailed = result === 'fail';
  return (
    <View style={styles.item}>
      <View accessible style={styles.header}>
        <AppText variant={hasFailed ? 'bodyStrong' : 'body'} style={styles.title}>
          {t('inspections.itemTitle', { number, text })}
        </AppText>
        <View>
          <StatusChip
            label={t(`inspections.result.${result}`)}
            tone={RESULT_APPEARANCE[result].tone}
          />
        </View>
      </View>
      {note !== null && (
        <AppText selectable tone={hasFailed ? undefined : 'neutral'}>
          {note}
        </AppText>
      )}
      <MediaGallery media={media} />
      <AnswerActionList answerId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingVertical: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1 },
});
