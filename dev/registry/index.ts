/** An in-memory registry with canned behaviour, for the Jest screen tests. */
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import {getRequestListener, type HttpBindings} from '@hono/node-server';
import {Hono} from 'hono';
import {matchedRoutes} from 'hono/route';

import {createAccountRoutes} from './accountRoutes';
import {createAddressRoutes, settlePayments} from './addressRoutes';
import {createErrorResponse, type ErrorCode} from './errors';
import {createSeededState, type RegistryState} from './state';

export interface RecordedRequest {
  /** Method and path pattern, such as `GET /addresses/:code`. */
  route: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

export interface RouteOverride {
  /** Holds the request until this promise resolves. */
  delayUntil?: Promise<unknown>;
  /** Answers with this refusal instead of handling the request. */
  error?: ErrorCode;
  /** Answers with this JSON body and `status` instead of handling the request. */
  body?: unknown;
  status?: number;
  /** Closes the connection before (`request`) or after (`response`) handling. */
  drop?: 'request' | 'response';
  /** Number of requests to affect; unlimited by default. */
  requestCount?: number;
}

export interface Registry {
  url: string;
  state: RegistryState;
  /** Returns the requests received so far, optionally for one route. */
  getRequests(route?: string): RecordedRequest[];
  /** `route` may be `*`. Returns a function that removes the override. */
  overrideRoute(route: string, override: RouteOverride): () => void;
  settlePayments(status: 'succeeded' | 'failed'): void;
  stop(): Promise<void>;
}

export async function startRegistry(): Promise<Registry> {
  const state = createSeededState();
  const requests: RecordedRequest[] = [];
  const overridesByRoute = new Map<string, RouteOverride>();

  function consumeOverride(route: string): RouteOverride {
    const key = overridesByRoute.has(route) ? route : '*';
    const override = overridesByRoute.get(key) ?? {};
    if (override.requestCount && --override.requestCount === 0) {
      overridesByRoute.delete(key);
    }
    return override;
  }

  const app = new Hono<{Bindings: HttpBindings}>();
  app.use(async (context, next) => {
    const {req} = context;
    const handler = matchedRoutes(context).find(item => item.method !== 'ALL');
    const route = `${req.method} ${handler?.path ?? req.path}`;
    const text = await req.text();
    requests.push({
      route,
      path: req.path,
      query: req.query(),
      headers: req.header(),
      body: text ? JSON.parse(text) : undefined,
    });

    const {delayUntil, error, body, status, drop} = consumeOverride(route);
    await delayUntil;
    if (error) {
      context.res = createErrorResponse(error);
    } else if (body !== undefined) {
      context.res = Response.json(body, {status});
    } else if (drop === 'request') {
      context.res = new Response();
    } else {
      await next();
    }
    if (drop) {
      context.env.incoming.socket.destroy();
    }
  });
  app.route('/', createAccountRoutes(state));
  app.route('/', createAddressRoutes(state));

  // The app under test shares this process's Request and Response classes.
  const listener = getRequestListener(app.fetch, {
    overrideGlobalObjects: false,
  });
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    getRequests: route =>
      requests.filter(request => !route || request.route === route),
    overrideRoute(route, override) {
      overridesByRoute.set(route, {...override});
      return () => overridesByRoute.delete(route);
    },
    settlePayments: status => settlePayments(state, status),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
