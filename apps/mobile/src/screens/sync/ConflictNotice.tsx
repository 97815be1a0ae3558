import { getTransitionNote } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectRecordQueueItems } from '../../store';
import { DiscardDialog } from './DiscardDialog';

/** Says that another user's change came first, and keeps this user's text readable until discarded. */
export function ConflictNotice({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const notes = useAppSelector((state) => selectRecordQueueItems(state, recordId))
    .flatMap((item) => (item.op === 'transition' && getTransitionNote(item.payload)) || [])
    .map((note) => t('forms.conflict.note', { note }));
  return (
    <View>
      <Notice
        tone="danger"
        title={t('sync.error.conflict')}
        message={[t('forms.conflict.message'), ...notes].join('\n\n')}
        action={{ label: t('forms.conflict.discard'), onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && <DiscardDialog recordId={recordId} onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}
