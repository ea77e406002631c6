import { IsRestoringProvider, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import createQueryApi from 'openapi-react-query';
import { useEffect, useMemo, useState } from 'react';

import { useAdapters } from '../adapters';
import { ApiContext } from './ApiContext';
import { createApiClient } from './client';
import { checkConnectivity, monitorConnectivity } from './connectivity';
import { createQueryClient, persistQueryCache } from './queryCache';
import { connectSocket, createSocket } from './socket';
import { createUploader } from './uploads';

/** Creates everything that is bound to one session. `token` is null when signed out. */
export function createApiServices({ apiUrl, token, adapters, onUnauthorized }) {
  function handleError(error) {
    if (error.status === 401) onUnauthorized(token);
    if (error.status === 0) checkConnectivity();
  }
  const client = createApiClient({ apiUrl, token, onError: handleError });
  const socket = token ? createSocket({ apiUrl, token }) : null;
  const { fileStore } = adapters;
  return {
    apiUrl,
    client,
    socket,
    queryClient: createQueryClient(),
    getQueryOptions: createQueryApi(client).queryOptions,
    pushGateway: socket && adapters.createPushGateway(socket),
    uploadFile: createUploader({ apiUrl, token, fileStore, onError: handleError }),
    resolveUrl: (path) => (path?.startsWith('/') ? `${apiUrl}${path}` : path),
  };
}

/** Persists `queryClient` for `userId`, and returns whether it is still being restored. */
function useQueryPersistence(queryClient, userId) {
  const [restoredClient, setRestoredClient] = useState(null);
  useEffect(() => {
    if (!userId) return undefined;
    const { restored, stopPersisting } = persistQueryCache(queryClient, userId);
    restored.then(() => setRestoredClient(queryClient));
    return stopPersisting;
  }, [queryClient, userId]);
  return Boolean(userId) && restoredClient !== queryClient;
}

/** Provides the HTTP client, query cache and socket, and replaces them when `token` changes. */
export function ApiProvider({ apiUrl, token, userId, onUnauthorized, children }) {
  const adapters = useAdapters();
  const services = useMemo(
    () => createApiServices({ apiUrl, token, adapters, onUnauthorized }),
    [apiUrl, token, adapters, onUnauthorized],
  );
  const { queryClient, socket } = services;
  const isRestoring = useQueryPersistence(queryClient, userId);

  useEffect(() => monitorConnectivity(apiUrl), [apiUrl]);

  useEffect(() => {
    if (!socket) return undefined;
    // The socket notices an outage and a recovery sooner than NetInfo's periodic check.
    socket.on('connect', checkConnectivity).on('disconnect', checkConnectivity);
    return connectSocket(socket, { onUnauthorized: () => onUnauthorized(token) });
  }, [socket, token, onUnauthorized]);

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        // Restarting the connection skips the rest of Socket.IO's backoff delay.
        if (isOnline && socket?.disconnected) socket.disconnect().connect();
      }),
    [socket],
  );

  return (
    <ApiContext value={services}>
      <QueryClientProvider client={queryClient}>
        <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
      </QueryClientProvider>
    </ApiContext>
  );
}
