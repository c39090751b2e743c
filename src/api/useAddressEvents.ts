import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {tokenAtom} from '@/atoms/session';
import {useServices} from '@/services';

const RECONNECT_DELAY_MS = 15000;

/**
 * Calls `onChange` whenever the owner's addresses may have changed: on each
 * message, and on each close. While the socket cannot connect, the closes
 * therefore act as a poll.
 */
export function useAddressEvents(
  isEnabled: boolean,
  onChange: () => void,
): void {
  const {config} = useServices();
  const token = useAtomValue(tokenAtom);

  useEffect(() => {
    if (!isEnabled || !token) {
      return;
    }
    const url = `${config.apiUrl.replace(/^http/, 'ws')}/ws/addresses`;
    let socket: WebSocket;
    let reconnectTimer: ReturnType<typeof setTimeout>;

    function connectSocket(): void {
      socket = new WebSocket(url);
      socket.onopen = () => socket.send(JSON.stringify({token}));
      socket.onmessage = onChange;
      socket.onclose = () => {
        onChange();
        reconnectTimer = setTimeout(connectSocket, RECONNECT_DELAY_MS);
      };
    }

    connectSocket();
    return () => {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    };
  }, [config.apiUrl, isEnabled, onChange, token]);
}
