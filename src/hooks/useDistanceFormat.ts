import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {distanceUnitAtom} from '@/atoms/preferences';
import {convertDistance} from '@/domain/distance';

/** Returns a function that formats metres in the user's chosen unit. */
export function useDistanceFormat(): (distanceM: number) => string {
  const {t} = useTranslation();
  const preferredUnit = useAtomValue(distanceUnitAtom);
  return distanceM => {
    const {value, unit} = convertDistance(distanceM, preferredUnit);
    return t(`units.${unit}`, {value});
  };
}
