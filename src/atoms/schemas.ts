import * as v from 'valibot';

import {PLACE_TYPES} from '@/domain/address';

export const coordinatesSchema = v.object({lat: v.number(), lng: v.number()});

export const addressDetailsSchema = v.object({
  label: v.string(),
  placeType: v.picklist(PLACE_TYPES),
  description: v.string(),
  contactName: v.string(),
});
