import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Button } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectCanEditAsDraft } from '../../store';
import { spacing } from '../../theme';
import { selectCanRetry, selectCanSendFirst, selectFrontRecordId } from './queueCardSelectors';
import { useQueueActions } from './useQueueActions';

/** Two buttons fit on a line at 320 pt. With large text, each wraps to a line of its own. */
const MIN_BUTTON_WIDTH = 120;
/** In a narrower window, an icon would make its label wrap. */
const MIN_WINDOW_WIDTH_FOR_ICONS = 360;

const APPEARANCE_BY_ACTION = {
  discard: { variant: 'danger', icon: undefined },
  retry: { variant: 'tinted', icon: 'refresh-outline' },
  sendFirst: { variant: 'tinted', icon: 'arrow-up-outline' },
  editAsDraft: { variant: 'primary', icon: 'create-outline' },
} as const;

interface ActionButtonProps {
  action: keyof typeof APPEARANCE_BY_ACTION;
  title: string;
  onPress: () => void;
}

function ActionButton({ action, title, onPress }: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { variant, icon } = APPEARANCE_BY_ACTION[action];
  const label = t(`sync.actions.${action}`);
  return (
    <Button
      isCompact
      variant={variant}
      icon={width >= MIN_WINDOW_WIDTH_FOR_ICONS * fontScale ? icon : undefined}
      label={label}
      aria-label={t('sync.actions.label', { action: label, title })}
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale, maxWidth: '100%' }}
    />
  );
}

interface QueueCardActionsProps {
  recordId: string;
  title: string;
  onDiscard: () => void;
}

export function QueueCardActions({
  recordId,
  title,
  onDiscard,
}: QueueCardActionsProps): ReactElement {
  const { t } = useTranslation();
  const { retryRecord, sendFirst, editAsDraft } = useQueueActions(recordId);
  const canRetry = useAppSelector((state) => selectCanRetry(state, recordId));
  const canSendFirst = useAppSelector((state) => selectCanSendFirst(state, recordId));
  const canEditAsDraft = useAppSelector((state) => selectCanEditAsDraft(state, recordId));
  const isAtFront = useAppSelector((state) => selectFrontRecordId(state) === recordId);

  return (
    <>
      {canSendFirst && isAtFront && (
        <AppText variant="caption" tone="neutral">
          {t('sync.card.textFirstHint')}
        </AppText>
      )}
      <View style={styles.row}>
        <ActionButton action="discard" title={title} onPress={onDiscard} />
        {canRetry && <ActionButton action="retry" title={title} onPress={retryRecord} />}
        {canSendFirst && <ActionButton action="sendFirst" title={title} onPress={sendFirst} />}
        {canEditAsDraft && (
          <ActionButton action="editAsDraft" title={title} onPress={() => void editAsDraft()} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
