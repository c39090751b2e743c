import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {type Coordinates, formatCoordinates} from '@/domain/coordinates';

import {useSendRequest} from './ApiProvider';
import type {Country, PlanList, PublicAddress, Route} from './generated/schema';

export function useAddressLookup(
  code: string | null,
): UseQueryResult<PublicAddress> {
  const sendRequest = useSendRequest();
  return useQuery({
    queryKey: ['lookup', code],
    queryFn: code
      ? () =>
          sendRequest((client, options) =>
            client.GET('/addresses/{code}', {
              ...options,
              params: {path: {code}},
            }),
          )
      : skipToken,
  });
}

/** The position is the query key, so a late reply never labels a newer pin. */
export function useCountry(
  position: Coordinates | undefined,
): UseQueryResult<Country> {
  const sendRequest = useSendRequest();
  return useQuery({
    queryKey: ['country', position],
    queryFn: position
      ? () =>
          sendRequest((client, options) =>
            client.POST('/reverse-geocode', {...options, body: position}),
          )
      : skipToken,
  });
}

export function useRoadRoute(
  origin: Coordinates | undefined,
  destination: Coordinates,
): UseQueryResult<Route> {
  const sendRequest = useSendRequest();
  const query = origin && {
    from: formatCoordinates(origin, ','),
    to: formatCoordinates(destination, ','),
  };
  return useQuery({
    queryKey: ['route', query],
    queryFn: query
      ? () =>
          sendRequest((client, options) =>
            client.GET('/route', {...options, params: {query}}),
          )
      : skipToken,
  });
}

/** Loads once per purchase: the entry is dropped when its screens close. */
export function usePlans(): UseQueryResult<PlanList> {
  const sendRequest = useSendRequest();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () =>
      sendRequest((client, options) => client.GET('/plans', options)),
    staleTime: Infinity,
  });
}
