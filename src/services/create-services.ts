import type { AxiosAdapter } from 'axios';
import { createApi } from './api/api';
import { createCredentials } from './api/credentials';
import { createInvoiceBilling } from './billing/invoice-billing';
import type { DeviceServices } from './device-services';
import { createSocketPush } from './push/socket-push';
import {
  createSocketRealtime,
  type SocketFactory,
} from './realtime/socket-realtime';
import type { Services } from './services';

/** Replaces the transports that axios and socket.io-client use by default. */
export interface Network {
  adapter?: AxiosAdapter;
  createSocket?: SocketFactory;
}

export function createServices(
  device: DeviceServices,
  network: Network = {},
): Services {
  const { apiUrl } = device.configuration;
  const credentials = createCredentials(device.keychain);
  const api = createApi(apiUrl, credentials, network.adapter);
  const realtime = createSocketRealtime(apiUrl, api, network.createSocket);
  return {
    ...device,
    credentials,
    api,
    realtime,
    billing: createInvoiceBilling(api),
    push: createSocketPush(realtime),
  };
}
