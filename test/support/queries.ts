import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {registry} from './renderApp';

type TextMatch = string | RegExp;

const WAIT_OPTIONS = {interval: 20};

/** Flushes microtasks without awaiting the handler, whose request may be held. */
async function dispatchEvents(fireEvents: () => void) {
  await act(async () => {
    fireEvents();
  });
}

export function getButton(name: TextMatch) {
  return screen.getByRole('button', {name});
}

export function findText(text: TextMatch) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

/** Waits until the control is enabled, then presses it. */
export async function pressControl(role: string, name: TextMatch) {
  const options = {name, disabled: false};
  const control = await screen.findByRole(role, options, WAIT_OPTIONS);
  await dispatchEvents(() => fireEvent.press(control));
}

export function pressButton(name: TextMatch) {
  return pressControl('button', name);
}

/** Presses twice before any timer or request can run. */
export async function doublePressButton(name: TextMatch) {
  const button = await screen.findByRole('button', {name}, WAIT_OPTIONS);
  await dispatchEvents(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label, {}, WAIT_OPTIONS);
  await dispatchEvents(() => fireEvent.changeText(field, text));
}

/** Presses the keyboard's return key. */
export async function submitField(label: string) {
  const field = screen.getByLabelText(label);
  await dispatchEvents(() => fireEvent(field, 'submitEditing'));
}

export function getRequestBodies(route: string) {
  return registry.getRequests(route).map(({body}) => body);
}

export function waitForRequest(route: string) {
  return waitFor(
    () => expect(registry.getRequests(route)).not.toEqual([]),
    WAIT_OPTIONS,
  );
}
