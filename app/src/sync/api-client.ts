import {
  ApiError,
  buildRoutePath,
  errorBodySchema,
  hasJsonBody,
  splitRouteFields,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@tele/contract/api';
import { SECOND_MS } from '@tele/contract/common';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** No response arrived. The server may or may not have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export interface ApiClient {
  /** Rejects with ApiError or NetworkError. */
  callRoute<R extends Route>(
    route: R,
    input: RouteInput<R>,
    config?: AxiosRequestConfig,
  ): Promise<RouteOutput<R>>;
}

export function createApiClient(serverUrl: string): ApiClient {
  const http = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
  return {
    async callRoute(route, input, config) {
      const { otherFields } = splitRouteFields(route, input);
      const response = await http
        .request<unknown>({
          method: route.method,
          url: buildRoutePath(route, input),
          ...(hasJsonBody(route) ? { data: otherFields } : { params: otherFields }),
          ...config,
        })
        .catch((error: unknown) => {
          throw convertHttpError(error);
        });
      // A captive portal answers any URL with status 200 and an HTML page.
      if (typeof response.data === 'string' && !route.responseMediaType) {
        throw new NetworkError(`The response to ${route.name} is not JSON`);
      }
      return response.data as RouteOutput<typeof route>;
    },
  };
}

/** An AxiosError holds the request's body and token, so it must not travel further. */
function convertHttpError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new NetworkError(`No response from the server (${error.code})`);
  const { status } = error.response;
  const body = errorBodySchema.safeParse(error.response.data).data;
  return body
    ? new ApiError(status, body.code, body.message, body.details)
    : new NetworkError(`An intermediary answered with HTTP ${status}`);
}
