import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useAppStore } from '../hooks';
import {
  selectIsForeground,
  selectIsOffline,
  type AppStore,
  type RootState,
  type Unsubscribe,
} from '../store';

/** A failure is shown at once with a retry button, and a result leaves memory with its screen. */
function createQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: 0 } } });
}

function observeState(store: AppStore, listener: (state: RootState) => void): Unsubscribe {
  listener(store.getState());
  return store.subscribe(() => listener(store.getState()));
}

/** Serves one user's online-only reads. It unmounts, with its cache, when the user changes. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const [client] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      observeState(store, (state) => setOnline(!selectIsOffline(state))),
    );
    focusManager.setEventListener((setFocused) =>
      observeState(store, (state) => setFocused(selectIsForeground(state))),
    );
    return () => client.clear();
  }, [client, store]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
