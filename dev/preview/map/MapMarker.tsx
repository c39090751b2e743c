import {Marker, type Map as MapLibreMap} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {createPortal} from 'react-dom';

import type {Coordinates} from '@/domain/coordinates';

interface MapMarkerProps {
  map: MapLibreMap;
  position: Coordinates;
  label: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
  children: ReactNode;
}

export function MapMarker({
  map,
  position,
  label,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const [marker] = useState(
    () =>
      new Marker({element: document.createElement('div'), anchor: 'bottom'}),
  );
  const isDraggable = Boolean(onDragEnd);

  const reportDragEnd = useEffectEvent(() => {
    const {lat, lng} = marker.getLngLat();
    onDragEnd?.({lat, lng});
  });

  useEffect(() => {
    marker.setLngLat({lat: position.lat, lng: position.lng});
  }, [marker, position.lat, position.lng]);

  useEffect(() => {
    marker.addTo(map).setDraggable(isDraggable);
    const subscription = marker.on('dragend', () => reportDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker, isDraggable]);

  return createPortal(
    <div role={onPress ? 'button' : 'img'} aria-label={label} onClick={onPress}>
      {children}
    </div>,
    marker.getElement(),
  );
}
