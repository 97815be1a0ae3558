import { configActions } from '../store/slices/configSlice';
import { metadataActions } from '../store/slices/metadataSlice';
import type { SyncContext } from '../store/types';

export async function refreshConfig(context: SyncContext): Promise<void> {
  const { backend, tokens, store, persistence, responseCache, sessionSignal, getTimestamp } =
    context;
  const response = await tokens.callWithToken((accessToken) =>
    backend.getConfig(responseCache.configEtag, { accessToken, signal: sessionSignal }),
  );
  if (response) {
    responseCache.configEtag = response.etag;
    store.dispatch(configActions.configReceived(response.body));
  }
  store.dispatch(metadataActions.metadataChanged({ config_refreshed_at: getTimestamp() }));
  await persistence.flushSlice('config');
}
