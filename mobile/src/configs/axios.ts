import { create, type AxiosInstance } from 'axios';
import { toApiError } from '@/services/api-error';

const TIMEOUT_MS = 15_000;

interface HttpOptions {
  token?: string;
  /** Cancels every request of this client. */
  signal?: AbortSignal;
  /** Called when the server no longer accepts `token`. */
  onSignedOut?: () => void;
}

/** A client holds one token for life, so a late reply is never taken for another sign-in's. */
export function createHttp(apiUrl: string, options: HttpOptions = {}): AxiosInstance {
  const { token, signal, onSignedOut } = options;
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const http = create({ baseURL: apiUrl, timeout: TIMEOUT_MS, headers, signal });
  http.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toApiError(cause);
    if (error.code === 'signedOut') onSignedOut?.();
    throw error;
  });
  return http;
}
