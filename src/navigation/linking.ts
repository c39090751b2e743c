import type {LinkingOptions} from '@react-navigation/native';

import type {StackParams} from './routes';

/** Opens `pinstead://a/<code>` and share links in Search result, above the tabs. */
export function createLinking(apiUrl: string): LinkingOptions<StackParams> {
  return {
    prefixes: ['pinstead://', apiUrl],
    config: {initialRouteName: 'Tabs', screens: {SearchResult: 'a/:code'}},
  };
}
