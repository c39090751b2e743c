import {
  Marker,
  ViewAnnotation,
  type ViewAnnotationEvent,
  type ViewAnnotationRef,
} from '@maplibre/maplibre-react-native';
import {type ReactElement, useEffect, useRef} from 'react';
import {type NativeSyntheticEvent, View} from 'react-native';

import {MapPin} from '@/components/MapPin';
import type {Coordinates} from '@/domain/coordinates';
import type {MapMarker, MapViewProps} from '@/services';

import {fromLngLat, toLngLat} from './mapCamera';

interface PinAnnotationProps {
  pin: NonNullable<MapViewProps['pin']>;
  onDragEnd?: (position: Coordinates) => void;
}

interface MarkerAnnotationProps {
  marker: MapMarker;
  onPress: () => void;
}

export function PinAnnotation({
  pin: {position, isMuted, hint},
  onDragEnd,
}: PinAnnotationProps): ReactElement {
  const annotationRef = useRef<ViewAnnotationRef>(null);

  // Android draws the child of a ViewAnnotation into a bitmap.
  useEffect(() => annotationRef.current?.refresh(), [isMuted, hint]);

  // Some MapLibre releases emit drag events without a payload.
  function reportDragEnd(
    event?: NativeSyntheticEvent<Partial<ViewAnnotationEvent> | undefined>,
  ): void {
    const lngLat = event?.nativeEvent?.lngLat;
    if (lngLat) {
      onDragEnd?.(fromLngLat(lngLat));
    }
  }

  const lngLat = toLngLat(position);
  const content = <MapPin isMuted={isMuted} hint={hint} />;

  // A Marker cannot be dragged, but on Android only a Marker covers the route.
  return onDragEnd ? (
    <ViewAnnotation
      ref={annotationRef}
      lngLat={lngLat}
      anchor="bottom"
      draggable
      onDragEnd={reportDragEnd}
      // A press on the pin would otherwise bubble to the map and count as a move.
      onPress={event => event.stopPropagation()}>
      {content}
    </ViewAnnotation>
  ) : (
    <Marker lngLat={lngLat} anchor="bottom">
      {content}
    </Marker>
  );
}

export function MarkerAnnotation({
  marker,
  onPress,
}: MarkerAnnotationProps): ReactElement {
  return (
    <Marker
      lngLat={toLngLat(marker.position)}
      anchor="bottom"
      onPress={event => {
        event.stopPropagation();
        onPress();
      }}>
      <View
        accessible
        role="button"
        aria-label={marker.accessibilityLabel}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={onPress}>
        <MapPin isSmall />
      </View>
    </Marker>
  );
}
