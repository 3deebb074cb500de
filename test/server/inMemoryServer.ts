import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { splitRoute, type Route, type Schemas } from '../api/routes';
import type { TestServer } from '../api/testServer';
import { ApiFailure, type ErrorDetails } from './apiFailure';
import { closeDueReservations } from './booking';
import type { Handler, Handlers, RouteRequest } from './handlers';
import { accountHandlers } from './routes/account';
import { doorHandlers } from './routes/door';
import { mosqueHandlers } from './routes/mosques';
import { reservationHandlers } from './routes/reservations';
import { sessionHandlers } from './routes/sessions';
import { Store, type UserRow } from './store';

const PUBLIC_ROUTES: Route[] = ['GET /health', 'POST /auth/code', 'POST /auth/verify'];

const matchRoute = (route: Route, { method, url }: InternalAxiosRequestConfig) =>
  new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(
    `${method?.toUpperCase()} ${url}`,
  );

const parseRequest = (route: Route, config: InternalAxiosRequestConfig) => ({
  path: { ...matchRoute(route, config)?.groups },
  query: config.params ?? {},
  body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
  idempotencyKey: config.headers.get('Idempotency-Key')?.toString(),
});

export const createNetworkError = (config: InternalAxiosRequestConfig) =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

/** Rejects as axios does when `response` takes longer than the request's timeout. */
const applyTimeout = (response: Promise<AxiosResponse>, config: InternalAxiosRequestConfig) =>
  new Promise<AxiosResponse>((resolve, reject) => {
    const timeoutError = new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    const timer = config.timeout ? setTimeout(reject, config.timeout, timeoutError) : undefined;
    response.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** The API's core routes as an axios adapter. Its clock follows `Date.now()` until set. */
export class InMemoryServer implements TestServer {
  readonly api = {
    baseUrl: 'https://api.example.com',
    adapter: (config: InternalAxiosRequestConfig) => applyTimeout(this.respond(config), config),
  };

  /** While false, every request fails with a network error, though the phone is connected. */
  isReachable = true;

  private readonly store = new Store();
  private readonly requestLog: { route: Route; request: unknown }[] = [];
  private readonly responseGates = new Map<Route, Promise<void>>();
  private readonly handlers: Handlers = {
    'GET /health': () => ({ status: 'ok' }),
    ...accountHandlers,
    ...mosqueHandlers,
    ...sessionHandlers,
    ...reservationHandlers,
    ...doorHandlers,
  };

  async getEmails() {
    return this.store.emails;
  }

  async setTime(instant: string) {
    this.store.frozenTime = Date.parse(instant);
  }

  async runJobs() {
    closeDueReservations(this.store);
  }

  /** Adds or replaces a route. Returns a function that restores the previous handler. */
  override<R extends Route>(route: R, handler: Handler<R>): () => void {
    const previousHandler = this.handlers[route];
    Object.assign(this.handlers, { [route]: handler });
    return () => Object.assign(this.handlers, { [route]: previousHandler });
  }

  /** Answers `route` with an error until the returned function is called. */
  fail(route: Route, code: Schemas['ErrorCode'], details?: ErrorDetails): () => void {
    return this.override(route, () => {
      throw new ApiFailure(code, details);
    });
  }

  /** Processes requests to `route`, but holds the responses until the returned function is called. */
  stall(route: Route): () => void {
    let releaseResponses: () => void;
    this.responseGates.set(route, new Promise((resolve) => (releaseResponses = resolve)));
    return () => releaseResponses();
  }

  getRequestCount(): number {
    return this.requestLog.length;
  }

  getRequests<R extends Route>(route: R): RouteRequest<R>[] {
    return this.requestLog
      .filter((entry) => entry.route === route)
      .map(({ request }) => request as RouteRequest<R>);
  }

  /** Returns the route of each logged request, oldest first. */
  getRequestedRoutes(): Route[] {
    return this.requestLog.map(({ route }) => route);
  }

  clearRequestLog(): void {
    this.requestLog.length = 0;
  }

  private authenticate(token: string | undefined): UserRow {
    const userId = this.store.userIdsByToken.get(token ?? '');
    const user = this.store.users.find(({ id }) => id === userId);
    if (!user) throw new ApiFailure('UNAUTHENTICATED');
    return user;
  }

  private async runHandler(route: Route, request: ReturnType<typeof parseRequest>) {
    const handler = this.handlers[route] as (request: unknown) => unknown;
    try {
      const user = PUBLIC_ROUTES.includes(route) ? undefined : this.authenticate(request.token);
      const body = await handler({ ...request, store: this.store, user });
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (error instanceof ApiFailure) return error;
      throw error;
    }
  }

  private async respond(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) throw createNetworkError(config);

    const routes = Object.keys(this.handlers) as Route[];
    const route = routes.find((key) => this.handlers[key] && matchRoute(key, config));
    if (!route) {
      const message = `No handler for ${config.method} ${config.url}. Add one with override().`;
      // The app would otherwise reduce the exception to its generic error text.
      console.error(message);
      throw new Error(message);
    }

    const request = parseRequest(route, config);
    this.requestLog.push({ route, request });
    if (splitRoute(route)[0] !== 'GET') this.store.writeCount += 1;
    const { status, body } = await this.runHandler(route, request);
    const isBinary = config.responseType === 'arraybuffer' && typeof body === 'string';
    const data = isBinary ? new TextEncoder().encode(body).buffer : JSON.stringify(body);
    await this.responseGates.get(route);

    const headers = { 'x-server-time': this.store.timestamp };
    const response = { status, statusText: '', data, headers, config };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
}
