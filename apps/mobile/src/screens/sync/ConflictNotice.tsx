import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components';
import { DiscardDialog } from './DiscardDialog';
import { summarizeChanges } from './queuedChanges';
import { UnsentContent } from './UnsentContent';
import { useOpenActionsText } from './useOpenActionsText';
import { useQueuedRecord } from './useQueuedRecord';

/** Says that another user's change came first, and keeps this user's text readable until discarded. */
export function ConflictNotice({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();
  const record = useQueuedRecord(recordId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const text = useOpenActionsText(recordId) ?? {
    title: t('sync.error.conflict'),
    message: t('forms.conflict.message', { changes: summarizeChanges(t, record.items) }),
  };
  return (
    <View>
      <Notice
        tone="danger"
        {...text}
        action={{ label: t('forms.conflict.discard'), onPress: () => setIsDialogOpen(true) }}
      >
        <UnsentContent record={record} />
      </Notice>
      {isDialogOpen && <DiscardDialog recordId={recordId} onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}
