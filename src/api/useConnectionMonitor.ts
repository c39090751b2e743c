import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useAtom, useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {
  isDeviceConnectedAtom,
  isOfflineAtom,
  isRegistryReachableAtom,
} from '@/atoms/connectivity';
import {useServices} from '@/services';

import {ConnectionError} from './ApiError';
import {useSendRequest} from './ApiProvider';

const PROBE_INTERVAL_MS = 3000;

/**
 * Probes the registry at launch, when the network link returns, and repeatedly
 * while the registry is unreachable. Then repeats the queries that could not
 * connect. Call it once.
 */
export function useConnectionMonitor(): void {
  const {connectivity} = useServices();
  const sendRequest = useSendRequest();
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useAtom(isDeviceConnectedAtom);
  const isReachable = useAtomValue(isRegistryReachableAtom);
  const isOffline = useAtomValue(isOfflineAtom);

  useEffect(
    () => connectivity.subscribe(setIsConnected),
    [connectivity, setIsConnected],
  );

  useQuery({
    queryKey: ['health'],
    queryFn: () =>
      sendRequest((client, options) => client.GET('/health', options)),
    enabled: isConnected,
    refetchInterval: isReachable ? false : PROBE_INTERVAL_MS,
  });

  useEffect(() => {
    if (!isOffline) {
      queryClient.refetchQueries({
        type: 'active',
        fetchStatus: 'idle',
        predicate: ({state: {error}}) =>
          error instanceof ConnectionError && error.reason === 'unreachable',
      });
    }
  }, [isOffline, queryClient]);
}
