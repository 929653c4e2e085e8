import type { RealtimeSocket } from '../../src/services/realtime/socket-realtime';

export interface FakeSocket extends RealtimeSocket {
  /** Delivers a server event, if the socket is connected. */
  emitEvent(name: string, ids?: string[]): void;
}

export function createFakeSocket(): FakeSocket {
  const listeners = new Map<string, Parameters<RealtimeSocket['on']>[1]>();
  const socket = {
    active: false,
    connect() {
      socket.active = true;
      socket.emitEvent('connect');
    },
    disconnect() {
      socket.active = false;
    },
    on: listeners.set.bind(listeners),
    emitEvent(name: string, ids: string[] = []) {
      if (socket.active) {
        listeners.get(name)?.({ ids });
      }
    },
  };
  return socket;
}
