import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, type IconName } from '../../../components';
import { FullScreenMessage } from '../fullScreen/FullScreenMessage';
import { TileContent } from '../thumbnails/TileContent';
import type { UnavailableReason } from './mediaItem';

/** A `compact` thumbnail has no room for text. A `page` fills the viewer. */
export type MediaDisplaySize = 'compact' | 'tile' | 'page';

interface UnavailableMediaProps {
  reason: UnavailableReason;
  displaySize: MediaDisplaySize;
  onRetry?: () => void;
}

const ICON_BY_REASON: Record<UnavailableReason, IconName> = {
  not_received: 'time-outline',
  offline: 'cloud-offline-outline',
  load_failed: 'alert-circle-outline',
  unreadable: 'alert-circle-outline',
};

export function UnavailableMedia({
  reason,
  displaySize,
  onRetry,
}: UnavailableMediaProps): ReactElement {
  const { t } = useTranslation();
  const icon = ICON_BY_REASON[reason];
  const label = t(`media.unavailable.${reason}.label`);

  if (displaySize === 'page') {
    return (
      <FullScreenMessage
        icon={icon}
        title={label}
        message={t(`media.unavailable.${reason}.message`)}
      >
        {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
      </FullScreenMessage>
    );
  }
  return (
    <TileContent tone="neutral" label={displaySize === 'tile' ? label : undefined}>
      <Icon name={icon} tone="neutral" />
    </TileContent>
  );
}
