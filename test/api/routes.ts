import type { components, paths } from '@/lib/api/schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'patch' | 'delete';

/** A method and path template of the API, such as `GET /mosques/{mosqueId}`. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: unknown }
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

type Content<Message> = Message extends { content: infer Bodies } ? Bodies[keyof Bodies] : void;

type RouteParameters<R extends Route, Location extends 'path' | 'query'> =
  Operation<R> extends { parameters: { [L in Location]?: infer Values } } ? Values : never;

export type PathParameters<R extends Route> = NonNullable<RouteParameters<R, 'path'>>;
export type QueryParameters<R extends Route> = NonNullable<RouteParameters<R, 'query'>>;

export type RequestBody<R extends Route> =
  Operation<R> extends { requestBody: infer Message } ? Content<Message> : undefined;

export type ResponseBody<R extends Route> =
  Operation<R> extends { responses: infer Responses }
    ? Content<Responses[Exclude<keyof Responses, 'default'>]>
    : never;

export const splitRoute = (route: Route) => route.split(' ') as [method: string, template: string];
