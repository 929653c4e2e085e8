import axios, {
  AxiosError,
  AxiosHeaders,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { Random } from './random';

const MAX_DELAY_MS = 100;

export interface NetworkOptions {
  /** The probability of each kind of fault, per request. */
  faultRate: number;
  /** When false, each push carries new item ids, so the server cannot recognize a retry. */
  isIdempotent: boolean;
}

const sendRequest = axios.getAdapter('http');
// Reusing a connection that the server has just closed would be a fault that nobody injected.
const httpAgent = new Agent({ keepAlive: false });

async function sendWithNewItemIds(request: InternalAxiosRequestConfig) {
  const body = JSON.parse(request.data);
  const items = body.items.map((item: object) => ({
    ...item,
    id: randomUUID(),
  }));
  const response = await sendRequest({
    ...request,
    data: JSON.stringify({ ...body, items }),
  });
  items.forEach(({ id }: { id: string }, index: number) => {
    response.data = response.data.replace(id, body.items[index].id);
  });
  return response;
}

export function createFaultyAdapter(
  random: Random,
  options: NetworkOptions,
): AxiosAdapter {
  const expiredTokens = new Set<unknown>();
  const hasFault = () => random.isChosen(options.faultRate);

  function send(request: InternalAxiosRequestConfig) {
    const headers = new AxiosHeaders(request.headers);
    if (expiredTokens.has(headers.get('Authorization'))) {
      headers.set('Authorization', 'Bearer expired');
    }
    const needsNewIds = !options.isIdempotent && request.url === '/sync/push';
    return (needsNewIds ? sendWithNewItemIds : sendRequest)({
      ...request,
      headers,
      httpAgent,
    });
  }

  return async request => {
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      request,
    );
    if (request.url === '/auth/refresh') {
      // A refresh within the same second can return the same token again.
      expiredTokens.clear();
    } else if (hasFault()) {
      expiredTokens.add(request.headers.get('Authorization'));
    }
    if (hasFault()) {
      throw networkError;
    }
    if (hasFault()) {
      return {
        status: 200,
        statusText: 'OK',
        data: '<html>Log in to Wi-Fi</html>',
        headers: {},
        config: request,
      };
    }
    if (hasFault()) {
      // The duplicate arrives before, during or after the original.
      const duplicate = {
        ...request,
        signal: undefined,
        onUploadProgress: undefined,
      };
      setTimeout(random.getFraction() * MAX_DELAY_MS)
        .then(() => send(duplicate))
        .catch(() => {});
    }
    const response = await send(request);
    if (hasFault()) {
      await setTimeout(random.getFraction() * MAX_DELAY_MS);
    }
    if (hasFault()) {
      throw networkError;
    }
    return response;
  };
}
