import {
  catalogRoutes,
  NoResponseError,
  parseApiError,
  type HttpRequest,
} from '@ramal/core';
import axios, { type AxiosResponse } from 'axios';
import type { Platform } from '../../platform';
import { parseJson } from '../../utils/json';
import { assertSecureUrl } from './secureUrl';

const REQUEST_TIMEOUT_MS = 15_000;
const CATALOG_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 180_000;

interface HttpClientOptions {
  platform: Pick<Platform, 'apiUrl' | 'httpAdapter'>;
  getLanguage(): string;
  onReachability(isReachable: boolean): void;
  onServerDate(dateHeader: string): void;
}

interface RequestOptions {
  token?: string;
  signal?: AbortSignal;
}

export interface HttpClient {
  /** Resolves with the response body. Rejects with ApiError or NoResponseError. */
  sendRequest(request: HttpRequest, options?: RequestOptions): Promise<unknown>;
}

/** The timeout covers the whole body, so a large one needs longer on a slow link. */
function getTimeoutMs({ isDownload, path }: HttpRequest): number {
  if (isDownload) {
    return DOWNLOAD_TIMEOUT_MS;
  }
  return path === catalogRoutes.getCatalog.path
    ? CATALOG_TIMEOUT_MS
    : REQUEST_TIMEOUT_MS;
}

function readBlobText(blob: Blob): Promise<string | null> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => resolve(null);
    reader.readAsText(blob);
  });
}

export function createHttpClient({
  platform,
  getLanguage,
  onReachability,
  onServerDate,
}: HttpClientOptions): HttpClient {
  const instance = axios.create({
    baseURL: platform.apiUrl,
    adapter: platform.httpAdapter,
    allowAbsoluteUrls: false,
    validateStatus: null,
  });

  async function fetchResponse(
    request: HttpRequest,
    { token, signal }: RequestOptions,
  ): Promise<AxiosResponse> {
    try {
      return await instance.request({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        timeout: getTimeoutMs(request),
        responseType: request.isDownload ? 'blob' : 'json',
        headers: {
          'Accept-Language': getLanguage(),
          Authorization: token && `Bearer ${token}`,
        },
        signal,
      });
    } catch (error) {
      if (!axios.isCancel(error)) {
        onReachability(false);
      }
      // No `cause`: an axios error holds the token and the request body.
      throw new NoResponseError(
        `${request.method} ${request.path} failed: ${String(error)}`,
      );
    }
  }

  return {
    async sendRequest(request, options = {}) {
      assertSecureUrl(platform.apiUrl, 'https');
      const { status, headers, data } = await fetchResponse(request, options);
      const isSuccess = status < 300 && typeof data === 'object';
      const apiError = isSuccess
        ? null
        : parseApiError(
            request.isDownload ? parseJson(await readBlobText(data)) : data,
          );
      if (!isSuccess && !apiError) {
        onReachability(false);
        throw new NoResponseError(
          `${request.method} ${request.path} returned status ${status} with a body that is not from the API`,
        );
      }
      onServerDate(String(headers.date));
      onReachability(true);
      if (apiError) {
        throw apiError;
      }
      return data;
    },
  };
}
