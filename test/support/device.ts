/** Drives the React Native modules that the app uses without a service. */
import {act} from '@testing-library/react-native';
import {AppState, BackHandler, Linking, Share} from 'react-native';

type Listener = (event?: unknown) => unknown;

const listenersByEvent = new Map<string, Set<Listener>>();

function addListener(eventName: string, listener: Listener) {
  const listeners = listenersByEvent.get(eventName) ?? new Set();
  listenersByEvent.set(eventName, listeners.add(listener));
  return {remove: () => listeners.delete(listener)};
}

function getListeners(eventName: string) {
  return [...(listenersByEvent.get(eventName) ?? [])];
}

beforeEach(() => {
  listenersByEvent.clear();
  for (const emitter of [AppState, BackHandler, Linking]) {
    jest.spyOn(emitter, 'addEventListener').mockImplementation(addListener);
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined);
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({});
});

/** As on Android, the newest listener runs first and may consume the press. */
export async function pressHardwareBack() {
  await act(async () => {
    getListeners('hardwareBackPress')
      .reverse()
      .some(listener => listener());
  });
}

export async function returnToForeground() {
  await act(async () => {
    getListeners('change').forEach(listener => listener('active'));
  });
}

/** Sets the link that starts the app. Call it before `renderApp`. */
export function setLaunchLink(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

/** Delivers a link to the running app. */
export async function openLink(url: string) {
  await act(async () => {
    getListeners('url').forEach(listener => listener({url}));
  });
}
