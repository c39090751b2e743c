import createClient, {type Client} from 'openapi-fetch';

import {isRegistryReachableAtom} from '@/atoms/connectivity';
import type {Store} from '@/atoms/createStoredAtom';
import {expireTokenAtom, tokenAtom} from '@/atoms/session';

import {ApiError, ConnectionError} from './ApiError';
import type {ErrorResponse, paths} from './generated/schema';

const REQUEST_TIMEOUT_MS = 15000;

type RequestOptions = {signal: AbortSignal; headers: Record<string, string>};

interface Reply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/**
 * Sends one request with the bearer token and the timeout. Resolves its body,
 * or rejects with `ApiError` or `ConnectionError`.
 */
export type SendRequest = <Data>(
  send: (
    client: Client<paths>,
    options: RequestOptions,
  ) => Promise<Reply<Data>>,
) => Promise<Data>;

function isErrorResponse(body: unknown): body is ErrorResponse {
  return (body as Partial<ErrorResponse> | null)?.error?.code !== undefined;
}

export function createRequestSender(apiUrl: string, store: Store): SendRequest {
  const client = createClient<paths>({baseUrl: apiUrl});

  return async function sendRequest<Data>(
    send: (
      client: Client<paths>,
      options: RequestOptions,
    ) => Promise<Reply<Data>>,
  ) {
    const token = store.get(tokenAtom);
    // React Native's AbortSignal has no timeout().
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const reply = await send(client, {
      signal: controller.signal,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
    }).catch(() => null);
    clearTimeout(timer);

    if (reply?.response.ok) {
      store.set(isRegistryReachableAtom, true);
      return reply.data as Data;
    }
    if (reply && isErrorResponse(reply.error)) {
      store.set(isRegistryReachableAtom, true);
      if (token && reply.response.status === 401) {
        store.set(expireTokenAtom, token);
      }
      throw new ApiError(reply.response.status, reply.error);
    }
    // No reply, or one from a proxy or a captive portal.
    store.set(isRegistryReachableAtom, false);
    throw new ConnectionError(
      controller.signal.aborted ? 'timeout' : 'unreachable',
    );
  };
}
