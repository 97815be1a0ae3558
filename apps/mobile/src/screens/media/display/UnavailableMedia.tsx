import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, type IconName } from '../../../components';
import { mediaColors } from '../../../theme';
import { FullScreenMessage } from '../fullScreen/FullScreenMessage';
import { TileContent } from '../thumbnails/TileContent';
import type { UnavailableReason } from './mediaItem';

/** A `compact` thumbnail sits on a dark screen and has no text. A `page` fills the viewer. */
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
  if (displaySize === 'compact') {
    return (
      <View style={styles.compact}>
        <Icon name={icon} color={mediaColors.foregroundSecondary} />
      </View>
    );
  }
  return (
    <TileContent tone="neutral" label={label}>
      <Icon name={icon} tone="neutral" />
    </TileContent>
  );
}

const styles = StyleSheet.create({
  compact: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: mediaColors.control,
  },
});
