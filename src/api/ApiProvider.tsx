import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';

import {useServices} from '@/services';

import {createRequestSender, type SendRequest} from './client';

const SendRequestContext = createContext<SendRequest | null>(null);

/** A failure shows at once with Retry, so nothing is retried or paused. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: 0,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
      },
      mutations: {gcTime: 0, networkMode: 'always'},
    },
  });
}

export function ApiProvider({children}: PropsWithChildren): ReactElement {
  const {config} = useServices();
  const store = useStore();
  const [queryClient] = useState(createQueryClient);
  const [sendRequest] = useState(() =>
    createRequestSender(config.apiUrl, store),
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SendRequestContext value={sendRequest}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SendRequestContext>
  );
}

export function useSendRequest(): SendRequest {
  const sendRequest = useContext(SendRequestContext);
  if (!sendRequest) {
    throw new Error('useSendRequest requires an ApiProvider');
  }
  return sendRequest;
}
