import type {
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
  Route,
} from '../api/routes';
import type { Store, UserRow } from './store';

export interface RouteRequest<R extends Route> {
  path: PathParameters<R>;
  query: QueryParameters<R>;
  body: RequestBody<R>;
  token: string | undefined;
  idempotencyKey: string | undefined;
}

export type Handler<R extends Route> = (
  request: RouteRequest<R> & { store: Store; user: UserRow },
) => ResponseBody<R> | Promise<ResponseBody<R>>;

export type Handlers = { [R in Route]?: Handler<R> };
