import {act, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import type {Coordinates} from '@/domain/coordinates';
import type {MapViewProps} from '@/services';

export function FakeMapView(props: MapViewProps) {
  return <View testID="map" {...props} />;
}

/** Returns the props of the map on the visible screen. */
export function getMapProps(): MapViewProps {
  return screen.getByTestId('map').props;
}

/** Simulates a tap on the map or a drag of the pin. */
export function movePin(position: Coordinates) {
  act(() => getMapProps().onPinMove?.(position));
}
