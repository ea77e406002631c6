export const ACK_TIMEOUT_MS = 10_000;

/**
 * Requests over the socket. Nothing is emitted while disconnected, because socket.io's own send
 * buffer would replay it later, outside the queue's order.
 *
 * @param {{socket: import('socket.io-client').Socket, ackTimeoutMs: number}} dependencies
 */
export function createConnection({ socket, ackTimeoutMs }) {
  let isOnline = true;

  /** The socket reports `connected` until its heartbeat times out, long after the radio is off. */
  function isConnected() {
    return isOnline && socket.connected;
  }

  /** Returns whether `value` differs from the previous one. */
  function setOnline(value) {
    const hasChanged = value !== isOnline;
    isOnline = value;
    return hasChanged;
  }

  /** Resolves once the server has handled the event; rejects with its error's `status`, `code` and `message`. */
  async function request(eventName, payload) {
    if (!isConnected()) throw new Error(`Cannot emit ${eventName}: the socket is disconnected`);
    const socketId = socket.id;
    let response;
    try {
      response = await socket.timeout(ackTimeoutMs).emitWithAck(eventName, payload);
    } catch (error) {
      // A timeout on a socket that still reports connected means that the link is dead.
      if (socket.connected && socket.id === socketId) socket.disconnect().connect();
      throw error;
    }
    if (response.error)
      throw Object.assign(new Error(), response.error, { status: response.status });
  }

  /** Emits an event whose loss is harmless. */
  function notify(eventName, payload) {
    if (isConnected()) socket.emit(eventName, payload);
  }

  return { isConnected, setOnline, request, notify };
}
