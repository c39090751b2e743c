import type {ReactElement} from 'react';

import {useOwnedAddress} from '@/api/ownedAddresses';
import {MissingAddress} from '@/components/MissingAddress';
import type {ScreenProps} from '@/navigation/routes';

import {EditForm} from './components/EditForm';

export function EditDetailsScreen({
  route,
}: ScreenProps<'EditDetails'>): ReactElement {
  const address = useOwnedAddress(route.params.code);
  return address ? <EditForm address={address} /> : <MissingAddress />;
}
