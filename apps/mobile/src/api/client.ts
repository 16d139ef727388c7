import { create, isAxiosError } from 'axios';
import { getAdapters } from '../adapters';
import { endSession, useSessionStore } from '../stores/session';
import { ApiError } from './ApiError';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

/** Every failed request rejects with an ApiError. */
export const api = create({ timeout: REQUEST_TIMEOUT_MS });

export function getAuthorizationHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

api.interceptors.request.use((config) => {
  config.baseURL = getAdapters().network.apiUrl;
  if (!config.headers.has('Authorization')) config.headers.set(getAuthorizationHeaders());
  return config;
});

api.interceptors.response.use(undefined, async (error: unknown) => {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error)) throw error;
  const { response, message } = error;
  if (!response) throw new ApiError({ code: 'network', message });

  // A proxy's error page has no error body.
  const apiError = new ApiError(response.data?.error ?? { code: 'service_unavailable', message });
  // A late response to an earlier session must not end the current one.
  const isCurrentSession =
    error.config?.headers?.Authorization === getAuthorizationHeaders().Authorization;
  if (apiError.code === 'unauthenticated' && isCurrentSession) await endSession('expired');
  throw apiError;
});

export async function getJson<Body>(path: string, params?: object): Promise<Body> {
  return (await api.get<Body>(path, { params })).data;
}

export async function sendJson<Body = void>(
  method: 'post' | 'put' | 'patch' | 'delete',
  path: string,
  data?: object,
  headers?: Record<string, string>,
): Promise<Body> {
  return (await api.request<Body>({ method, url: path, data, headers })).data;
}
