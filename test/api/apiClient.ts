import { create, isAxiosError, type AxiosInstance } from 'axios';

import type { Services } from '@/types/services';

import {
  splitRoute,
  type PathParameters,
  type QueryParameters,
  type RequestBody,
  type ResponseBody,
  type Route,
  type Schemas,
} from './routes';

interface RequestOptions<R extends Route> {
  path?: PathParameters<R>;
  query?: QueryParameters<R>;
  body?: RequestBody<R>;
  headers?: Record<string, string>;
}

/** An error response. Assert on it with `rejects.toMatchObject({ status, code })`. */
class ResponseError extends Error {
  constructor(route: Route, status: number, { message, ...details }: Schemas['ErrorBody']) {
    super(`${route} failed with ${status} ${JSON.stringify(details)}: ${message}`);
    Object.assign(this, { status, ...details });
  }
}

/** Calls the API directly, with the types of the generated schema. */
export class ApiClient {
  private readonly http: AxiosInstance;

  constructor({ baseUrl, adapter }: Services['api'], token?: string) {
    this.http = create({
      baseURL: baseUrl,
      adapter,
      proxy: false,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
  }

  request = async <R extends Route>(
    route: R,
    { path, query, body, headers }: RequestOptions<R> = {},
  ): Promise<ResponseBody<R>> => {
    const [method, template] = splitRoute(route);
    const url = template.replace(/{(\w+)}/g, (_, name) => Object(path)[name]);
    try {
      return (await this.http.request({ method, url, params: query, data: body, headers })).data;
    } catch (error) {
      if (!isAxiosError(error) || !error.response) throw error;
      throw new ResponseError(route, error.response.status, error.response.data);
    }
  };
}
