import {
  appContract,
  createServices,
  NoResponseError,
  parseApiError,
  type HttpRequest,
  type Services,
} from '@ramal/core';
import { adminContract } from '@ramal/core/admin';
import axios, { isAxiosError } from 'axios';
import { i18n } from '../locales';
import { endSession, getSession } from './session';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 300_000;

const contract = { ...appContract, ...adminContract };

/** The API is at the page's own origin, under VITE_API_PATH if a proxy mounts it there. */
const httpClient = axios.create({ baseURL: import.meta.env.VITE_API_PATH });

async function readErrorBody(error: unknown): Promise<unknown> {
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  return body instanceof Blob && body.type.startsWith('application/json')
    ? JSON.parse(await body.text())
    : body;
}

async function sendRequest(
  request: HttpRequest,
  token: string | null,
): Promise<unknown> {
  const { method, path, isUpload, isDownload } = request;
  try {
    const response = await httpClient.request({
      method,
      url: path,
      params: request.query,
      data: request.body,
      responseType: isDownload ? 'blob' : 'json',
      transitional: { silentJSONParsing: false },
      timeout: isUpload || isDownload ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      headers: {
        'Accept-Language': i18n.language,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isUpload && { 'Content-Type': 'application/octet-stream' }),
      },
    });
    return response.data;
  } catch (error) {
    const apiError = parseApiError(await readErrorBody(error));
    if (
      apiError?.code === 'unauthorized' &&
      token &&
      token === getSession().token
    ) {
      endSession('expired');
    }
    // No `cause`: an axios error holds the token and the request body.
    throw (
      apiError ??
      new NoResponseError(`${method} ${path} failed: ${String(error)}`)
    );
  }
}

/** Each call resolves with the response body, or rejects with ApiError or NoResponseError. */
export function createApiServices(
  getToken: () => string | null,
): Services<typeof contract, Blob> {
  return createServices(contract, request => sendRequest(request, getToken()));
}

export const services = createApiServices(() => getSession().token);
