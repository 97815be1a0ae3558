import { configActions } from '../store/slices/configSlice';
import { etagActions } from '../store/slices/etagsSlice';
import { metadataActions } from '../store/slices/metadataSlice';
import type { SyncContext } from '../store/types';
import { selectConfigChecksum, selectConfigEtag } from './storedEtags';

export async function refreshConfig(context: SyncContext): Promise<void> {
  const { backend, tokens, store, persistence, sessionSignal, getTimestamp } = context;
  const response = await tokens.callWithToken((accessToken) =>
    backend.getConfig(selectConfigEtag(store.getState()), { accessToken, signal: sessionSignal }),
  );
  if (response) {
    store.dispatch(configActions.configReceived(response.body));
    const checksum = selectConfigChecksum(store.getState());
    store.dispatch(
      etagActions.etagReceived({ resourceName: 'config', etag: response.etag, checksum }),
    );
  }
  store.dispatch(metadataActions.metadataChanged({ config_refreshed_at: getTimestamp() }));
  await persistence.flushSlice('config');
}
