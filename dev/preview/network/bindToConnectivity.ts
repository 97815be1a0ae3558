import {
  TransportError,
  type BackendClient,
  type ConnectionEvent,
  type EventConnection,
  type RequestOptions,
} from '@toeboard/shared';
import type { Connectivity } from '../../../apps/mobile/src/store/dependencies';

/** Returns a client whose requests, uploads and socket fail whenever `connectivity` is offline. */
export function bindToConnectivity(
  client: BackendClient,
  connectivity: Connectivity,
): BackendClient {
  // One controller spans each online period, and is aborted when that period ends.
  let onlineController = new AbortController();
  connectivity.subscribe((isOnline) => {
    if (isOnline) onlineController = new AbortController();
    else onlineController.abort(new TransportError('no_response', 'The preview is offline'));
  });

  function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    const { signal } = onlineController;
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const rejectRequest = (): void => reject(signal.reason);
      signal.addEventListener('abort', rejectRequest);
      void request()
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', rejectRequest));
    });
  }

  function addOfflineSignal<Options extends RequestOptions>(options: Options): Options {
    const signal = options.signal
      ? AbortSignal.any([options.signal, onlineController.signal])
      : onlineController.signal;
    return { ...options, signal };
  }

  function connectEvents(
    accessToken: string,
    listener: (event: ConnectionEvent) => void,
  ): EventConnection {
    const { signal } = onlineController;
    if (signal.aborted) {
      const timer = setTimeout(() => listener({ type: 'closed' }));
      return { sendPing: () => undefined, close: () => clearTimeout(timer) };
    }

    const connection = client.connectEvents(accessToken, (event) => {
      if (event.type === 'closed') signal.removeEventListener('abort', dropConnection);
      listener(event);
    });

    function dropConnection(): void {
      connection.close();
      listener({ type: 'closed' });
    }

    signal.addEventListener('abort', dropConnection);
    return {
      sendPing: () => connection.sendPing(),
      close: () => {
        signal.removeEventListener('abort', dropConnection);
        connection.close();
      },
    };
  }

  return {
    checkHealth: () => sendRequest(() => client.checkHealth()).catch(() => false),
    signIn: (credentials) => sendRequest(() => client.signIn(credentials)),
    refreshSession: (refreshToken) => sendRequest(() => client.refreshSession(refreshToken)),
    signOut: (refreshToken) => sendRequest(() => client.signOut(refreshToken)),
    changePassword: (change, options) =>
      sendRequest(() => client.changePassword(change, addOfflineSignal(options))),
    getConfig: (etag, options) =>
      sendRequest(() => client.getConfig(etag, addOfflineSignal(options))),
    getManifest: (etag, options) =>
      sendRequest(() => client.getManifest(etag, addOfflineSignal(options))),
    getWorkingSet: (query, options) =>
      sendRequest(() => client.getWorkingSet(query, addOfflineSignal(options))),
    getRecord: (table, id, options) =>
      sendRequest(() => client.getRecord(table, id, addOfflineSignal(options))),
    upsertRecord: (request, options) =>
      sendRequest(() => client.upsertRecord(request, addOfflineSignal(options))),
    transitionRecord: (request, options) =>
      sendRequest(() => client.transitionRecord(request, addOfflineSignal(options))),
    searchRecords: (table, query, options) =>
      sendRequest(() => client.searchRecords(table, query, addOfflineSignal(options))),
    getInsights: (query, options) =>
      sendRequest(() => client.getInsights(query, addOfflineSignal(options))),
    exportCsv: (table, filter, options) =>
      sendRequest(() => client.exportCsv(table, filter, addOfflineSignal(options))),
    uploadMedia: (upload, file, options) =>
      sendRequest(() => client.uploadMedia(upload, file, addOfflineSignal(options))),
    uploadMediaResumable: (upload, file, options) =>
      sendRequest(() => client.uploadMediaResumable(upload, file, addOfflineSignal(options))),
    getMediaUrl: (mediaId, variant) => client.getMediaUrl(mediaId, variant),
    connectEvents,
  };
}
