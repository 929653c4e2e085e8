/** Network clients that fail as a phone's do while airplane mode is on. */
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import {
  io,
  WebSocket as WebSocketTransport,
  type ManagerOptions,
  type Socket,
  type SocketOptions,
} from 'socket.io-client';
import type { DeviceControls } from '../device-controls';

type SocketFactory = (
  url: string,
  options: Partial<ManagerOptions & SocketOptions>,
) => Socket;

/** Fails before `send`, and after it if airplane mode came on meanwhile. */
async function sendIfOnline<Result>(
  controls: DeviceControls,
  send: () => Promise<Result>,
  error: Error,
): Promise<Result> {
  if (controls.getState().isAirplaneMode) {
    throw error;
  }
  const result = await send();
  if (controls.getState().isAirplaneMode) {
    throw error;
  }
  return result;
}

export function createControlledFetch(controls: DeviceControls): typeof fetch {
  return (input, options) =>
    sendIfOnline(
      controls,
      () => fetch(input, options),
      new TypeError('Network request failed'),
    );
}

export function createControlledAdapter(
  controls: DeviceControls,
): AxiosAdapter {
  const xhrAdapter = axios.getAdapter('xhr');
  return config =>
    sendIfOnline(
      controls,
      () => xhrAdapter(config),
      new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
    );
}

export function createControlledSocketFactory(
  controls: DeviceControls,
): SocketFactory {
  class ControlledTransport extends WebSocketTransport {
    override doOpen(): this {
      if (!controls.getState().isAirplaneMode) {
        return super.doOpen();
      }
      // The client adds its error listener only after `doOpen` returns.
      setTimeout(() => this.onError('Airplane mode is on', undefined));
      return this;
    }

    override createSocket(uri: string): WebSocket {
      const webSocket = new WebSocket(uri);
      const unsubscribe = controls.subscribe(({ isAirplaneMode }) => {
        if (isAirplaneMode) {
          webSocket.close();
        }
      });
      webSocket.addEventListener('close', unsubscribe);
      return webSocket;
    }
  }

  return (url, options) =>
    io(url, { ...options, transports: [ControlledTransport] });
}
