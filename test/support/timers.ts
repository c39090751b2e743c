/**
 * Screen tests run on a fake clock that follows real time, because the registry
 * answers over real sockets. `advanceTime` skips a long wait.
 */
import {act} from '@testing-library/react-native';

import {registry} from './renderApp';

// Otherwise `waitFor` fast-forwards the clock, and requests time out.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

export const REQUEST_TIMEOUT_MS = 15000;

const nodeFetch = globalThis.fetch;
let fetchSpy: jest.SpyInstance;

/** As in React Native, resolves only when the whole body has arrived. */
async function fetchWholeResponse(request: Request) {
  const response = await nodeFetch(request);
  await response.clone().arrayBuffer();
  return response;
}

beforeEach(() => {
  // Replies and timers arrive between a test's steps, outside any `act` scope.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  jest.useFakeTimers({
    advanceTimers: 10,
    doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
  fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(fetchWholeResponse);
});

afterEach(() => {
  fetchSpy.mockRestore();
  jest.useRealTimers();
});

export async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

/** Waits until every request sent so far has settled and been rendered. */
export async function waitForReplies() {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(0);
    await Promise.allSettled(fetchSpy.mock.results.map(({value}) => value));
    await jest.advanceTimersByTimeAsync(1);
  });
}

/**
 * Holds the next request to `route`. The returned function releases it and
 * waits for its reply.
 */
export function holdRequest(route: string) {
  let release: (value?: unknown) => void;
  const delayUntil = new Promise(resolve => {
    release = resolve;
  });
  registry.overrideRoute(route, {delayUntil, requestCount: 1});
  return async () => {
    release();
    await waitForReplies();
  };
}
