import * as v from 'valibot';

import {DISTANCE_UNITS} from '@/domain/distance';

import {createStoredAtom} from './createStoredAtom';
import {coordinatesSchema} from './schemas';

const WORLD_REGION = {center: {lat: 12, lng: 18}, zoom: 1.2};

export const distanceUnitAtom = createStoredAtom(
  'distanceUnit',
  v.picklist(DISTANCE_UNITS),
  'km',
);

/** Where the home map last came to rest. */
export const lastRegionAtom = createStoredAtom(
  'lastRegion',
  v.object({center: coordinatesSchema, zoom: v.number()}),
  WORLD_REGION,
);

/** True once a fix has arrived, so screens can locate without causing a prompt. */
export const hasLocationPermissionAtom = createStoredAtom(
  'hasLocationPermission',
  v.boolean(),
  false,
);
