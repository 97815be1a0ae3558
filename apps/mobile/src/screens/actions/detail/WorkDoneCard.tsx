import { useNavigation } from '@react-navigation/native';
import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, SectionHeading } from '../../../components';
import { radii, spacing } from '../../../theme';
import { MediaGallery } from '../../media';
import { formatMediaLabel } from '../../media/display/mediaItem';
import { MediaThumbnail } from '../../media/thumbnails/MediaThumbnail';
import { findCurrentCompletion, partitionActionMedia } from './actionCompletion';

/** A single photo sits beside the note, and several form a grid below it. */
export function WorkDoneCard({ action }: { action: CorrectiveAction }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (action.completion_note === null) return null;

  const media = partitionActionMedia(action).completionMedia;
  const onlyItem = media.length === 1 ? media[0] : undefined;
  const titleKey = findCurrentCompletion(action) ? 'workDone' : 'earlierWork';
  return (
    <Card>
      <SectionHeading title={t(`actions.detail.${titleKey}`)} />
      <View style={styles.row}>
        {onlyItem && (
          <View style={styles.thumbnail}>
            <MediaThumbnail
              item={onlyItem}
              label={formatMediaLabel(t, onlyItem, 0, 1)}
              onPress={() => navigation.navigate('RecordMediaViewer', { media, initialIndex: 0 })}
            />
          </View>
        )}
        <AppText selectable style={styles.note}>
          {action.completion_note}
        </AppText>
      </View>
      {!onlyItem && <MediaGallery media={media} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  thumbnail: { width: 80, height: 80, overflow: 'hidden', borderRadius: radii.input },
  note: { flex: 1 },
});
