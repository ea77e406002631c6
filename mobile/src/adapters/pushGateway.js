/**
 * @typedef {object} PushGateway
 * @property {() => Promise<string>} register Resolves with this device's delivery token.
 * @property {(listener: (notification: object) => void) => () => void} onReceive
 *   Subscribes `listener` and returns the function that unsubscribes it.
 */

/**
 * Delivers notifications over the signed-in user's socket, whose id is the delivery token.
 * @param {import('socket.io-client').Socket} socket
 * @returns {PushGateway}
 */
export function createSocketPushGateway(socket) {
  return {
    async register() {
      if (!socket.connected) await new Promise((resolve) => socket.once('connect', resolve));
      return socket.id;
    },
    onReceive(listener) {
      socket.on('notification:new', listener);
      return () => {
        socket.off('notification:new', listener);
      };
    },
  };
}
