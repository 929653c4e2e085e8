import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { Agent } from 'node:http';
import { API_URL } from './test-stack';

/** Returns a client for the test server whose errors include the response. */
export function createApiClient(accessToken?: string): AxiosInstance {
  const client = axios.create({
    // Node and uvicorn both close an idle connection after 5 s, so reusing one can fail.
    httpAgent: new Agent({ keepAlive: false }),

    baseURL: API_URL,
    proxy: false,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  client.interceptors.response.use(undefined, error => {
    if (isAxiosError(error) && error.response) {
      error.message += `: ${error.config?.url} ${JSON.stringify(error.response.data)}`;
    }
    throw error;
  });
  return client;
}

export const publicApi = createApiClient();
