import { noteSchema } from '@toeboard/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice, useQueueCommand, type QueueCommand } from '../hooks';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DiscardPrompt } from './DiscardPrompt';
import { LimitedTextField } from './LimitedTextField';

interface ReasonSheetProps {
  title: string;
  /** Says who reads the reason and what happens next. */
  message: string;
  confirmLabel: string;
  confirmVariant?: 'primary' | 'danger';
  /** The title of the toast that confirms the change. */
  successTitle: string;
  /** Receives the validated, trimmed reason. */
  buildCommand: (reason: string) => QueueCommand;
  /** Called once the command is queued, or when the user leaves the sheet. */
  onClose: () => void;
}

/** Queues a change that needs a reason. Render it only while it is open. */
export function ReasonSheet({
  title,
  message,
  confirmLabel,
  confirmVariant,
  successTitle,
  buildCommand,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { runCommand, isRunning, failureMessage } = useQueueCommand();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const reason = noteSchema.safeParse(text).data;

  async function submitReason(): Promise<void> {
    setHasSubmitted(true);
    if (reason === undefined) return haptics.playFeedback('error');
    if (await runCommand(buildCommand(reason), successTitle)) onClose();
  }

  function changeText(newText: string): void {
    setText(newText);
    setIsConfirmingDiscard(false);
  }

  function requestClose(): void {
    if (text.trim() === '') return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  const footer = isConfirmingDiscard ? (
    <DiscardPrompt onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
  ) : (
    <Button
      variant={confirmVariant}
      label={confirmLabel}
      isLoading={isRunning}
      onPress={() => void submitReason()}
    />
  );

  return (
    <BottomSheet
      isVisible
      title={title}
      footer={footer}
      failureMessage={failureMessage}
      onClose={requestClose}
    >
      <LimitedTextField
        multiline
        autoFocus
        schema={noteSchema}
        label={t('forms.reason.label')}
        hint={t('forms.required')}
        error={hasSubmitted && reason === undefined ? t('forms.reason.missing') : undefined}
        value={text}
        onChangeText={changeText}
      />
      <AppText variant="caption" tone="neutral">
        {message}
      </AppText>
    </BottomSheet>
  );
}
