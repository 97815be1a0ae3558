import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components';

/** Two buttons fit on a line at 320 pt. With large text, each wraps to a line of its own. */
const MIN_BUTTON_WIDTH = 120;

const APPEARANCE_BY_COMMAND = {
  discard: { variant: 'danger', icon: undefined },
  retry: { variant: 'tinted', icon: 'refresh-outline' },
  sendFirst: { variant: 'tinted', icon: 'arrow-up-outline' },
  openRecord: { variant: 'tinted', icon: undefined },
  sendAsAdHoc: { variant: 'primary', icon: 'send' },
  editAsDraft: { variant: 'primary', icon: 'create-outline' },
} as const;

interface QueueButtonProps {
  command: keyof typeof APPEARANCE_BY_COMMAND;
  title: string;
  onPress: () => void;
}

export function QueueButton({ command, title, onPress }: QueueButtonProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { variant, icon } = APPEARANCE_BY_COMMAND[command];
  const label = t(`sync.actions.${command}`);
  return (
    <Button
      isCompact
      variant={variant}
      icon={icon}
      label={label}
      aria-label={t('sync.actions.label', { action: label, title })}
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale, maxWidth: '100%' }}
    />
  );
}
