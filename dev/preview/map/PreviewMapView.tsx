import {
  Map as MapLibreMap,
  AttributionControl,
  setWorkerUrl,
  type GeoJSONSource,
  type LayerSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';

import {CAMERA_ANIMATION_MS, getCameraTarget} from '@/adapters/mapCamera';
import {
  createOverlayData,
  OVERLAY_LAYERS,
  OVERLAY_SOURCE_ID,
} from '@/adapters/mapOverlays';
import {MapPin} from '@/components/MapPin';
import type {MapViewProps} from '@/services';

import {getControls} from '../controls';
import {getRegion, mountedMaps} from './automation';
import {MapMarker} from './MapMarker';
import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

setWorkerUrl(workerUrl);

function getStyleUrl(): string {
  const name = getControls().mapStyle === 'error' ? 'missing' : 'style';
  return `${import.meta.env.STUB_URL}/map/${name}.json`;
}

function moveCamera(
  map: MapLibreMap,
  {camera, insets}: MapViewProps,
  duration: number,
): void {
  const target = getCameraTarget(camera, insets);
  if ('center' in target) {
    map.easeTo({...target, duration});
  } else {
    // fitBounds adds its padding to the padding that easeTo left on the map.
    map.setPadding({top: 0, right: 0, bottom: 0, left: 0});
    map.fitBounds(target.bounds, {padding: target.padding, duration});
  }
}

export function PreviewMapView(props: MapViewProps): ReactElement {
  const {camera, insets, pin, markers, userLocation, route} = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const [overlaySource, setOverlaySource] = useState<GeoJSONSource>();

  // Map listeners outlive a render, so they read the props through this.
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const newMap = new MapLibreMap({
      container: containerRef.current as HTMLElement,
      style: getStyleUrl(),
      interactive: !getProps().isStatic,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
    });
    newMap.addControl(new AttributionControl({compact: false}), 'bottom-left');
    moveCamera(newMap, getProps(), 0);

    newMap.on('style.load', () => {
      newMap.addSource(OVERLAY_SOURCE_ID, {
        type: 'geojson',
        data: createOverlayData(getProps()),
      });
      OVERLAY_LAYERS.forEach(layer =>
        newMap.addLayer(layer as LayerSpecification),
      );
      setOverlaySource(newMap.getSource<GeoJSONSource>(OVERLAY_SOURCE_ID));
    });
    newMap.on('error', () => {
      if (!newMap.getSource(OVERLAY_SOURCE_ID)) {
        mountedMaps.delete(newMap);
        getProps().onLoadError?.();
      }
    });
    newMap.on('click', ({lngLat: {lat, lng}}) =>
      getProps().onPinMove?.({lat, lng}),
    );
    newMap.on('moveend', () => getProps().onRegionChange?.(getRegion(newMap)));

    mountedMaps.add(newMap);
    setMap(newMap);
    return () => {
      mountedMaps.delete(newMap);
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    if (map) {
      moveCamera(map, getProps(), map.loaded() ? CAMERA_ANIMATION_MS : 0);
    }
  }, [map, camera]);

  // A change of insets refits the points, but keeps a region that the user panned to.
  useEffect(() => {
    if (map && ('points' in getProps().camera || map.isMoving())) {
      moveCamera(map, getProps(), 0);
    } else {
      map?.setPadding({top: insets?.top ?? 0, bottom: insets?.bottom ?? 0});
    }
  }, [map, insets?.top, insets?.bottom]);

  useEffect(() => {
    overlaySource?.setData(createOverlayData({userLocation, route}));
  }, [overlaySource, userLocation, route]);

  const style = {'--map-inset-bottom': `${insets?.bottom ?? 0}px`};
  return (
    <div className="preview-map" style={style as CSSProperties}>
      <div ref={containerRef} />
      {map &&
        markers?.map(({id, position, accessibilityLabel}) => (
          <MapMarker
            key={id}
            map={map}
            position={position}
            label={accessibilityLabel}
            onPress={() => props.onMarkerPress?.(id)}>
            <MapPin isSmall />
          </MapMarker>
        ))}
      {map && pin && (
        <MapMarker
          map={map}
          position={pin.position}
          label="Pin"
          onDragEnd={props.onPinMove}>
          <MapPin isMuted={pin.isMuted} hint={pin.hint} />
        </MapMarker>
      )}
    </div>
  );
}
