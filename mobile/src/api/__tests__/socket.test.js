import { FakeSocket } from '../../../test';
import { connectSocket } from '../socket';

function startConnection() {
  const socket = new FakeSocket();
  const onUnauthorized = jest.fn();
  const disconnect = connectSocket(socket, { onUnauthorized });
  return { socket, onUnauthorized, disconnect };
}

function refuseConnection(socket, code) {
  socket.disconnect();
  socket.receive('connect_error', { data: { code } });
}

beforeEach(() => jest.useFakeTimers());

it('reconnects after a transient refusal', () => {
  const { socket } = startConnection();

  refuseConnection(socket, 'service_unavailable');
  jest.runOnlyPendingTimers();

  expect(socket.connected).toBe(true);
});

it('reconnects after the server closes the connection', () => {
  const { socket } = startConnection();

  socket.disconnect('io server disconnect');
  jest.runOnlyPendingTimers();

  expect(socket.connected).toBe(true);
});

it('reports an unauthorized refusal instead of retrying', () => {
  const { socket, onUnauthorized } = startConnection();

  refuseConnection(socket, 'unauthorized');
  jest.runOnlyPendingTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(socket.connected).toBe(false);
});

it('cancels a pending retry when it is disconnected', () => {
  const { socket, disconnect } = startConnection();
  refuseConnection(socket, 'service_unavailable');

  disconnect();
  jest.runOnlyPendingTimers();

  expect(socket.connected).toBe(false);
});
