import {atom} from 'jotai';
import * as v from 'valibot';

import {ADDRESS_CLASSES} from '@/domain/address';
import {createIdempotencyKey} from '@/domain/idempotencyKey';

import {createStoredAtom} from './createStoredAtom';
import {addressDetailsSchema, coordinatesSchema} from './schemas';

const draftSchema = v.object({
  ...addressDetailsSchema.entries,
  position: coordinatesSchema,
  /** Null for a pin that was placed by hand. */
  accuracyM: v.nullable(v.number()),
  country: v.object({
    countryCode: v.string(),
    countryName: v.string(),
    currency: v.string(),
  }),
  addressClass: v.picklist(ADDRESS_CLASSES),
  voucherCode: v.string(),
  /** Changes only after a failed payment, so one draft buys at most one address. */
  idempotencyKey: v.string(),
  /** True from sending the purchase until its outcome is known. */
  isSubmitted: v.boolean(),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftPin = Pick<Draft, 'position' | 'accuracyM'>;

export const draftAtom = createStoredAtom(
  'draft',
  v.nullable(draftSchema),
  null,
);

/** Starts a draft at the pin, or moves the existing draft there. */
export const saveDraftPinAtom = atom(
  null,
  (get, set, pin: DraftPin & Pick<Draft, 'country'>) => {
    set(draftAtom, {
      label: '',
      placeType: 'home',
      description: '',
      contactName: '',
      addressClass: 'A',
      voucherCode: '',
      idempotencyKey: createIdempotencyKey(),
      isSubmitted: false,
      ...get(draftAtom),
      ...pin,
    });
  },
);

export const updateDraftAtom = atom(
  null,
  (_get, set, changes: Partial<Draft>) => {
    set(draftAtom, draft => draft && {...draft, ...changes});
  },
);

/** A failed payment consumes its idempotency key; the next attempt needs a new one. */
export const renewDraftKeyAtom = atom(null, (_get, set) => {
  set(updateDraftAtom, {
    idempotencyKey: createIdempotencyKey(),
    isSubmitted: false,
  });
});
