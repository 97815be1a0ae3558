import { useIsFocused } from '@react-navigation/native';
import type { MediaVariant } from '@toeboard/shared';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import {
  getRemoteMediaRequest,
  selectIsForeground,
  selectIsOffline,
  type AppThunk,
} from '../../../store';

export interface MediaRequest {
  url: string;
  /** Null when no token could be obtained. The image cache can still serve a photo. */
  accessToken: string | null;
}

type LoadState =
  | { status: 'authorizing'; rejectedToken?: string }
  | { status: 'ready'; request: MediaRequest; isRetry: boolean }
  | { status: 'failed' };

interface RemoteMedia {
  /** Keeps its identity until a load fails, so a token refresh elsewhere reloads nothing. */
  request: MediaRequest | null;
  failure: 'offline' | 'load_failed' | null;
  /** The first error refreshes the token and produces a new `request`. The second sets `failure`. */
  reportError: () => void;
  retryLoad: () => void;
}

function createMediaRequest(
  mediaId: string,
  variant: MediaVariant,
  rejectedToken?: string,
): AppThunk<Promise<MediaRequest>> {
  return (dispatch, _getState, { backend }) =>
    dispatch(getRemoteMediaRequest(mediaId, variant, rejectedToken)).catch(() => ({
      url: backend.getMediaUrl(mediaId, variant),
      accessToken: null,
    }));
}

function getStateAfterError(state: LoadState): LoadState {
  if (state.status !== 'ready') return state;
  const { accessToken } = state.request;
  if (state.isRetry || accessToken === null) return { status: 'failed' };
  return { status: 'authorizing', rejectedToken: accessToken };
}

/** A failed load restarts on reconnect, on foreground and when its screen regains focus. */
export function useRemoteMedia(mediaId: string, variant: MediaVariant): RemoteMedia {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isForeground = useAppSelector(selectIsForeground);
  const canLoad = useIsFocused() && isForeground && !isOffline;
  const [state, setState] = useState<LoadState>({ status: 'authorizing' });
  const [previousCanLoad, setPreviousCanLoad] = useState(canLoad);
  const retryLoad = (): void => setState({ status: 'authorizing' });

  if (canLoad !== previousCanLoad) {
    setPreviousCanLoad(canLoad);
    if (canLoad && state.status === 'failed') retryLoad();
  }

  useEffect(() => {
    if (state.status !== 'authorizing') return;
    const { rejectedToken } = state;
    void dispatch(createMediaRequest(mediaId, variant, rejectedToken)).then((request) =>
      setState({ status: 'ready', request, isRetry: rejectedToken !== undefined }),
    );
  }, [dispatch, mediaId, variant, state]);

  const failure = isOffline ? 'offline' : 'load_failed';
  return {
    request: state.status === 'ready' ? state.request : null,
    failure: state.status === 'failed' ? failure : null,
    reportError: () => setState(getStateAfterError),
    retryLoad,
  };
}
