import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VideoPlayerProps, VideoSource } from '../../../device/media/MediaDevices';
import { useDevice } from '../../../hooks';
import type { MediaItem } from '../display/mediaItem';
import { UnavailableMedia } from '../display/UnavailableMedia';
import type { MediaRequest } from '../display/mediaRequest';
import { useMediaLocation } from '../display/useMediaLocation';
import { useRemoteMedia } from '../display/useRemoteMedia';
import { VideoPosterImage } from '../display/VideoPosterImage';
import { PageSpinner } from './PageSpinner';

interface VideoPageProps {
  item: MediaItem;
  /** Only the current page has a player, so no other page plays or downloads. */
  isCurrent: boolean;
}

export function VideoPage({ item, isCurrent }: VideoPageProps): ReactElement {
  const location = useMediaLocation(item);
  switch (location.type) {
    case 'local':
      if (isCurrent) return <LocalVideo uri={location.uri} />;
      return <VideoPosterImage key={location.uri} videoUri={location.uri} contentFit="contain" />;
    case 'remote':
      return isCurrent ? <RemoteVideo mediaId={item.id} /> : <PageSpinner />;
    case 'unavailable':
      return <UnavailableMedia reason={location.reason} displaySize="page" />;
  }
}

function LocalVideo({ uri }: { uri: string }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <UnavailableMedia reason="unreadable" displaySize="page" />;
  return <LabelledPlayer source={{ uri }} onError={() => setHasFailed(true)} />;
}

function RemoteVideo({ mediaId }: { mediaId: string }): ReactElement {
  const { request, failure, reportError, retryLoad } = useRemoteMedia(mediaId, 'original');
  if (failure) return <UnavailableMedia reason={failure} displaySize="page" onRetry={retryLoad} />;
  return request ? <RemotePlayback {...request} onError={reportError} /> : <PageSpinner />;
}

function RemotePlayback({
  url,
  accessToken,
  onError,
}: MediaRequest & { onError: () => void }): ReactElement {
  const { resolveVideoSource } = useDevice().media;
  const [source, setSource] = useState<VideoSource | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (accessToken === null) reportError();
    else resolveVideoSource(url, accessToken).then(setSource, () => reportError());
  }, [resolveVideoSource, url, accessToken]);

  return source ? <LabelledPlayer source={source} onError={onError} /> : <PageSpinner />;
}

function LabelledPlayer(props: Omit<VideoPlayerProps, 'accessibilityLabel'>): ReactElement {
  const { t } = useTranslation();
  const { VideoPlayer } = useDevice().media;
  return <VideoPlayer accessibilityLabel={t('media.viewer.player')} {...props} />;
}
