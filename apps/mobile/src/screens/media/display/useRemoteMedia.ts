import { useIsFocused } from '@react-navigation/native';
import type { MediaVariant } from '@toeboard/shared';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import { selectIsForeground, selectIsOffline } from '../../../store';
import { createMediaRequest, type MediaRequest } from './mediaRequest';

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
