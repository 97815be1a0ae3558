import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks, in a sheet's footer, before closing the sheet drops typed text. */
export function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="warning"
        title={t('forms.discardPrompt.title')}
        message={t('forms.discardPrompt.message')}
      />
      <ButtonRow>
        <Button variant="danger" label={t('forms.discardPrompt.discard')} onPress={onDiscard} />
        <Button variant="tinted" label={t('forms.discardPrompt.keep')} onPress={onCancel} />
      </ButtonRow>
    </>
  );
}
