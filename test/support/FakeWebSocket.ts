import {act} from '@testing-library/react-native';

/** Stands in for React Native's WebSocket, which Jest's environment lacks. */
export class FakeWebSocket {
  static openSockets = new Set<FakeWebSocket>();

  sentMessages: unknown[] = [];
  onopen?: () => void;
  onmessage?: (event: {data: string}) => void;

  constructor(readonly url: string) {
    FakeWebSocket.openSockets.add(this);
    Promise.resolve().then(() => this.onopen?.());
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    FakeWebSocket.openSockets.delete(this);
  }
}

/** Delivers a server message to every open socket. */
export function sendServerEvent(message: object) {
  const event = {data: JSON.stringify(message)};
  act(() => {
    FakeWebSocket.openSockets.forEach(socket => socket.onmessage?.(event));
  });
}
