import type {
  AddressClass,
  OwnedAddress,
  PlaceType,
} from '@/api/generated/schema';

import type {Coordinates} from './coordinates';
import {computeDistanceM} from './distance';

export const ADDRESS_CLASSES = [
  'A',
  'B',
  'C',
  'D',
] as const satisfies AddressClass[];

export const PLACE_TYPES = [
  'home',
  'business',
  'land',
  'landmark',
  'bus_stop',
  'other',
] as const satisfies PlaceType[];

export const NEARBY_DISTANCE_M = 5;
/** Beyond this GPS accuracy, the user is asked to check the pin. */
export const GOOD_ACCURACY_M = 25;

/** The only fields that an owner can edit. */
export type AddressDetails = Pick<
  OwnedAddress,
  'label' | 'placeType' | 'description' | 'contactName'
>;

export function pickDetails(source: AddressDetails): AddressDetails {
  const {label, placeType, description, contactName} = source;
  return {label, placeType, description, contactName};
}

/** Sending only these keeps an edit from undoing one made on another device. */
export function findChangedDetails(
  before: AddressDetails,
  after: AddressDetails,
): Partial<AddressDetails> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => before[name as keyof AddressDetails] !== value,
    ),
  );
}

export function findNearbyAddress(
  addresses: OwnedAddress[],
  position: Coordinates,
): OwnedAddress | undefined {
  return addresses.find(
    address => computeDistanceM(address, position) <= NEARBY_DISTANCE_M,
  );
}
