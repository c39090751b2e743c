import type {PlaceType} from '@/api/generated/schema';

import type {IconName} from './icons';

export const PLACE_TYPE_ICONS: Record<PlaceType, IconName> = {
  home: 'house',
  business: 'store',
  land: 'landPlot',
  landmark: 'landmark',
  bus_stop: 'bus',
  other: 'mapPin',
};
