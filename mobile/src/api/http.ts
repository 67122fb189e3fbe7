import axios, { isAxiosError, isCancel } from 'axios';
import { localError, replyError } from './errors';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sent with no token. */
    anonymous?: boolean;
    /** Set on the one retry that follows a refresh. */
    refusedToken?: string;
  }
}

/** Returns a valid access token, and refreshes it first if it equals `refusedToken`. */
export type TokenSource = (refusedToken?: string) => Promise<string>;

// Long enough for a TLS handshake and a page of messages at 2.4 kbit/s.
export const requestTimeoutMs = 90_000;

export function createHttp(baseURL: string, getAccessToken: TokenSource) {
  const http = axios.create({ baseURL, timeout: requestTimeoutMs });

  http.interceptors.request.use(async config => {
    if (!config.anonymous) {
      const token = await getAccessToken(config.refusedToken);
      config.headers.Authorization = `Bearer ${token}`;
    }
    return config;
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error;
    }
    const { config, response } = error;
    if (!config || !response) {
      throw localError(isCancel(error) ? 'cancelled' : 'unreachable');
    }
    if (response.status === 401 && !config.anonymous && !config.refusedToken) {
      const refusedToken = String(config.headers.Authorization).split(' ')[1];
      return http.request({ ...config, refusedToken });
    }
    throw replyError(response.status, response.data);
  });

  return http;
}
