import { io } from 'socket.io-client';

const REFUSAL_RETRY_DELAY_MS = 3000;

/** Creates the signed-in user's socket, disconnected. */
export function createSocket({ apiUrl, token }) {
  return io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
}

/**
 * Connects `socket` and keeps it connected until the returned function is called. Socket.IO
 * retries transport failures itself, but not a refusal or a disconnect by the server.
 */
export function connectSocket(socket, { onUnauthorized }) {
  let retryTimer;

  function scheduleRetry() {
    if (socket.active) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  }

  const listeners = Object.entries({
    connect_error: (error) =>
      error.data?.code === 'unauthorized' ? onUnauthorized() : scheduleRetry(),
    disconnect: (reason) => reason === 'io server disconnect' && scheduleRetry(),
    'session:revoked': () => onUnauthorized(),
  });
  for (const [event, listener] of listeners) socket.on(event, listener);
  socket.connect();

  return () => {
    for (const [event, listener] of listeners) socket.off(event, listener);
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
