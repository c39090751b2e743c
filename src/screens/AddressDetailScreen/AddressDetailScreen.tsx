import type {ReactElement} from 'react';

import {useOwnedAddress} from '@/api/ownedAddresses';
import {MissingAddress} from '@/components/MissingAddress';
import type {ScreenProps} from '@/navigation/routes';

import {AddressOverview} from './components/AddressOverview';

export function AddressDetailScreen({
  route,
}: ScreenProps<'AddressDetail'>): ReactElement {
  const address = useOwnedAddress(route.params.code);
  return address ? <AddressOverview address={address} /> : <MissingAddress />;
}
