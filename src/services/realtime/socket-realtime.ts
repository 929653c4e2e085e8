import { io, type ManagerOptions, type SocketOptions } from 'socket.io-client';
import { createListeners } from '../../utils/listeners';
import type { Api } from '../api/api';
import {
  SERVER_EVENTS,
  type RealtimeEventName,
  type RealtimeService,
} from './realtime';

/** The part of socket.io-client's `Socket` that the app uses. */
export interface RealtimeSocket {
  readonly active: boolean;
  connect(): unknown;
  disconnect(): unknown;
  on(name: string, listener: (payload?: { ids?: string[] }) => void): unknown;
}

export type SocketFactory = (
  url: string,
  options: Partial<ManagerOptions & SocketOptions>,
) => RealtimeSocket;

export function createSocketRealtime(
  apiUrl: string,
  api: Api,
  createSocket: SocketFactory = io,
): RealtimeService {
  const listeners = createListeners<[RealtimeEventName, string[]]>();
  const socket = createSocket(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    // A function, so that each reconnection sends the current token.
    auth: sendAuth => sendAuth({ token: api.getAccessToken() }),
  });

  for (const name of [...SERVER_EVENTS, 'connect'] as const) {
    socket.on(name, payload => listeners.notify(name, payload?.ids ?? []));
  }

  return {
    connect() {
      if (!socket.active) {
        socket.connect();
      }
    },
    disconnect: () => socket.disconnect(),
    onEvent: listeners.subscribe,
  };
}
