import * as v from 'valibot';

import type {OwnedAddress} from '@/api/generated/schema';
import {ADDRESS_CLASSES} from '@/domain/address';

import {createStoredAtom} from './createStoredAtom';
import {addressDetailsSchema, coordinatesSchema} from './schemas';

const ownedAddressSchema: v.GenericSchema<OwnedAddress> = v.object({
  ...coordinatesSchema.entries,
  ...addressDetailsSchema.entries,
  code: v.string(),
  countryCode: v.string(),
  countryName: v.string(),
  addressClass: v.picklist(ADDRESS_CLASSES),
  accuracyM: v.nullable(v.number()),
  status: v.picklist(['pending', 'active']),
  createdAt: v.string(),
  updatedAt: v.string(),
});

/** The account's addresses for offline use. Null until they have loaded once. */
export const savedAddressesAtom = createStoredAtom(
  'addresses',
  v.nullable(v.array(ownedAddressSchema)),
  null,
);
