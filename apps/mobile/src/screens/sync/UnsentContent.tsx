import { addMedia, type MediaParentType, type RecordTable } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectUser } from '../../store';
import { isWriteItem } from '../../sync/queueItem';
import { createThemedStyles, spacing } from '../../theme';
import { MediaGallery } from '../media';
import { isCreation, listUnsentMedia } from './queuedChanges';
import type { QueuedRecord } from './useQueuedRecord';
import { listWrittenText } from './writtenText';

const PARENT_TYPE_BY_TABLE: Record<RecordTable, MediaParentType> = {
  reports: 'report',
  corrective_actions: 'action',
  inspections: 'inspection_answer',
};

/** The text and files of queued changes, for when the record's own screen cannot show them. */
export function UnsentContent({ record }: { record: QueuedRecord }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const changes = record.items.filter(isWriteItem).filter((item) => !isCreation(item));
  const [firstChange] = changes;
  if (!firstChange) return null;

  const texts = changes.flatMap((item) => listWrittenText(t, item, record.answerLabels));
  const media = addMedia([], listUnsentMedia(changes, record.serverCopy), {
    parent_type: PARENT_TYPE_BY_TABLE[firstChange.table],
    parent_id: record.id,
    uploader_id: user.id,
  });

  return (
    <>
      {texts.map(({ label, text }, index) => (
        <View key={index} style={styles.quotation}>
          <AppText variant="captionStrong" tone="neutral">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      <MediaGallery media={media} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quotation: { paddingStart: spacing.md, borderStartWidth: 3, borderColor: colors.chipBorder },
}));
