import { EventEmitter } from 'node:events';

/** A Socket.IO client without a server. `receive` delivers an event; `emit` records calls. */
export class FakeSocket {
  #emitter = new EventEmitter().setMaxListeners(0);
  id = 'fake-socket';
  connected = false;
  active = false;
  emit = jest.fn();
  /** Never settles unless the test gives it an implementation. */
  emitWithAck = jest.fn(() => new Promise(() => {}));

  get disconnected() {
    return !this.connected;
  }

  timeout() {
    return this;
  }

  on(event, listener) {
    this.#emitter.on(event, listener);
    return this;
  }

  once(event, listener) {
    this.#emitter.once(event, listener);
    return this;
  }

  off(event, listener) {
    this.#emitter.off(event, listener);
    return this;
  }

  connect() {
    this.connected = this.active = true;
    this.receive('connect');
    return this;
  }

  disconnect(reason = 'io client disconnect') {
    const wasConnected = this.connected;
    this.connected = this.active = false;
    if (wasConnected) this.receive('disconnect', reason);
    return this;
  }

  receive(event, ...args) {
    this.#emitter.emit(event, ...args);
  }
}
