import { create, isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

import { toApiError, type ApiError } from '@/lib/api/errors';
import type { Services } from '@/types/services';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  api: Services['api'];
  token?: string;
  onServerTime?: (serverTime: number) => void;
  onError?: (error: ApiError) => void;
}

/** Creates a client whose requests reject with an `ApiError` and are never retried. */
export const createApiClient = ({
  api,
  token,
  onServerTime,
  onError,
}: ApiClientOptions): ApiClient => {
  const client = create({
    baseURL: api.baseUrl,
    adapter: api.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  const reportServerTime = (response?: AxiosResponse) => {
    const serverTime = Date.parse(response?.headers['x-server-time']);
    if (!Number.isNaN(serverTime)) {
      onServerTime?.(serverTime);
    }
  };

  client.interceptors.response.use(
    (response) => {
      reportServerTime(response);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error)) {
        throw error;
      }
      reportServerTime(error.response);
      const apiError = toApiError(error);
      onError?.(apiError);
      throw apiError;
    },
  );

  return client;
};
