import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { Schemas } from '../../types/rows';
import { MINUTE_MS, SECOND_MS } from '../../utils/dates';
import { CodedError } from '../../utils/errors';
import type { FileStore } from '../files/files';
import { createAccessTokens, type AccessTokens } from './access-tokens';
import type {
  Method,
  PathOf,
  RequestOf,
  ResponseOf,
  UrlParameters,
} from './api-types';
import type { Credentials } from './credentials';
import {
  convertAxiosError,
  createHttpError,
  createNetworkError,
} from './http-errors';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

interface TransferOptions {
  signal?: AbortSignal;
  /** Receives a value from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface DownloadTarget extends Pick<TransferOptions, 'onProgress'> {
  store: FileStore;
  path: string;
}

/** Every method rejects with a `CodedError`. */
export interface Api extends Omit<AccessTokens, 'authorize'> {
  request<TMethod extends Method, TPath extends PathOf<TMethod>>(
    method: TMethod,
    path: TPath,
    request: RequestOf<TMethod, TPath>,
    signal?: AbortSignal,
  ): Promise<ResponseOf<TMethod, TPath>>;
  uploadPhoto(
    form: FormData,
    options: TransferOptions,
  ): Promise<Schemas['PhotoReceipt']>;
  downloadFile<TPath extends PathOf<'get'>>(
    path: TPath,
    request: RequestOf<'get', TPath>,
    target: DownloadTarget,
  ): Promise<void>;
}

function buildUrlConfig(
  path: string,
  parameters: UrlParameters,
): AxiosRequestConfig {
  const url = path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(parameters.path?.[name])),
  );
  return { url, params: parameters.query };
}

export function createApi(
  apiUrl: string,
  credentials: Credentials,
  adapter?: AxiosAdapter,
): Api {
  // No default Content-Type: with a JSON one, axios would serialize FormData as JSON.
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    adapter,
  });

  async function send<TResponse>(
    config: AxiosRequestConfig,
  ): Promise<TResponse> {
    const response = await http.request<TResponse>(config).catch(error => {
      throw convertAxiosError(error);
    });
    // A captive portal answers 200 with HTML, which axios passes on as a string.
    if (response.status !== 204 && typeof response.data !== 'object') {
      throw createNetworkError(`The response of ${config.url} is not JSON`);
    }
    return response.data;
  }

  const { authorize, ...tokens } = createAccessTokens(
    credentials,
    refreshToken =>
      send({ method: 'post', url: '/auth/refresh', data: { refreshToken } }),
  );

  return {
    ...tokens,
    request(method, path, request, signal) {
      const config = {
        ...buildUrlConfig(path, request as UrlParameters),
        data: request.body,
      };
      return authorize(headers => send({ ...config, method, headers, signal }));
    },
    uploadPhoto: (form, { signal, onProgress }) =>
      authorize(headers =>
        send({
          method: 'post',
          url: '/photos',
          data: form,
          headers,
          signal,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: event => onProgress?.(event.progress ?? 0),
        }),
      ),
    downloadFile: (path, request, { store, ...target }) =>
      authorize(async headers => {
        const url = http.getUri(buildUrlConfig(path, request as UrlParameters));
        const status = await store
          .downloadFile({ url, headers, ...target })
          .catch(error => {
            throw createNetworkError(String(error));
          });
        if (status === 401) {
          throw new CodedError(
            'unauthenticated',
            `${path} refused the token`,
            true,
            status,
          );
        }
        if (status !== 200) {
          throw createHttpError(status);
        }
      }),
  };
}
