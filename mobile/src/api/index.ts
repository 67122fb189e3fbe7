import {
  routes,
  type ReplyOf,
  type RequestOf,
  type Route,
  type RouteName,
  type Routes,
} from '@turnout/contract';
import type { AxiosRequestConfig } from 'axios';
import { mapValues } from 'es-toolkit';
import { createHttp, type TokenSource } from './http';

type Options = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress'
> & {
  /** The active organization unless given. */
  orgId?: string;
  /** The multipart body of an upload. */
  form?: FormData;
};

type Call<R extends Route> = keyof RequestOf<R> extends never
  ? (request?: Options) => Promise<ReplyOf<R>>
  : (request: RequestOf<R> & Options) => Promise<ReplyOf<R>>;

interface AnyRequest extends Options {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

const buildPath = (route: Route, params: AnyRequest['params']) =>
  route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );

/** One typed function for each route in the contract, all on the one axios instance. */
export function createApi(
  serverUrl: string,
  getAccessToken: TokenSource,
  getActiveOrgId: () => string | null,
) {
  const http = createHttp(serverUrl, getAccessToken);
  const getOrgHeader = (orgId = getActiveOrgId()): Record<string, string> =>
    orgId ? { 'X-Org-Id': orgId } : {};

  const calls = mapValues(
    routes,
    (route: Route) =>
      async (request: AnyRequest = {}): Promise<unknown> => {
        const { params, query, body, form, orgId, ...options } = request;
        const anonymous = route.who === 'anyone';
        const data = form ?? body;
        const reply = await http.request({
          ...options,
          method: route.method,
          url: buildPath(route, params),
          params: query,
          data,
          anonymous,
          headers: {
            ...(!anonymous && getOrgHeader(orgId)),
            // Axios would label an empty POST as a form.
            ...(data === undefined && { 'Content-Type': false }),
          },
        });
        return route.reply && reply.data;
      },
  ) as { [Name in RouteName]: Call<Routes[Name]> };

  return {
    ...calls,
    /** For a download, which the platform streams to disk without axios. */
    buildDownloadRequest: (route: Route, { params, query }: AnyRequest) => ({
      url: http.getUri({ url: buildPath(route, params), params: query }),
      headers: getOrgHeader(),
    }),
  };
}

export type Api = ReturnType<typeof createApi>;
