import type {ReactElement} from 'react';

import {parseSearchQuery} from '@/domain/searchQuery';
import type {ScreenProps} from '@/navigation/routes';

import {LookupResult} from './components/LookupResult';

export function SearchResultScreen({
  navigation,
  route,
}: ScreenProps<'SearchResult'>): ReactElement {
  // A deep link carries its code as the sender typed it.
  const parsed = parseSearchQuery(route.params.code);
  const code = 'code' in parsed ? parsed.code : null;
  const query = code ?? route.params.code;
  return (
    <LookupResult
      key={query}
      code={code}
      query={query}
      onEdit={() => navigation.popTo('Search', {query})}
      onClose={navigation.popToTop}
    />
  );
}
