import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
} from '@maplibre/maplibre-react-native';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';

import type {Coordinates} from '@/domain/coordinates';
import type {MapCamera, MapViewProps} from '@/services';
import {colors, spacing} from '@/theme';

import {MarkerAnnotation, PinAnnotation} from './MapAnnotations';
import {CAMERA_ANIMATION_MS, fromLngLat, getCameraTarget} from './mapCamera';
import {
  createOverlayData,
  OVERLAY_LAYERS,
  OVERLAY_SOURCE_ID,
} from './mapOverlays';

const MAX_ZOOM = 20;

function MapLibreView({
  styleUrl,
  camera,
  insets,
  isStatic,
  pin,
  onPinMove,
  markers,
  onMarkerPress,
  userLocation,
  route,
  onRegionChange,
  onLoadError,
}: MapViewProps & {styleUrl: string}): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  /** The camera from which the user has taken over with a gesture. */
  const overriddenCameraRef = useRef<MapCamera>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  // The native props are integers.
  const top = Math.round(insets?.top ?? 0);
  const bottom = Math.round(insets?.bottom ?? 0);
  const target = useMemo(
    () => getCameraTarget(camera, {top, bottom}),
    [camera, top, bottom],
  );
  const overlayData = useMemo(
    () => createOverlayData({userLocation, route}),
    [userLocation, route],
  );

  // The native camera discards a stop that arrives before the style has loaded.
  useEffect(() => {
    if (isLoaded && overriddenCameraRef.current !== camera) {
      overriddenCameraRef.current = null;
      cameraRef.current?.setStop({
        ...target,
        duration: CAMERA_ANIMATION_MS,
        easing: 'ease',
      });
    }
  }, [isLoaded, camera, target]);

  function movePin(position: Coordinates): void {
    overriddenCameraRef.current = camera;
    onPinMove?.(position);
  }

  return (
    <MapLibreMap
      style={styles.map}
      mapStyle={styleUrl}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      dragPan={!isStatic}
      touchZoom={!isStatic}
      doubleTapZoom={!isStatic}
      doubleTapHoldZoom={!isStatic}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution
      attributionPosition={{left: spacing.md, bottom: bottom + spacing.md}}
      tintColor={colors.textSecondary}
      onPress={
        onPinMove && (event => movePin(fromLngLat(event.nativeEvent.lngLat)))
      }
      onRegionDidChange={({nativeEvent: {center, zoom, userInteraction}}) => {
        if (userInteraction) {
          overriddenCameraRef.current = camera;
        }
        if (isLoaded) {
          onRegionChange?.({center: fromLngLat(center), zoom});
        }
      }}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onDidFailLoadingMap={() => onLoadError?.()}>
      <Camera ref={cameraRef} initialViewState={target} maxZoom={MAX_ZOOM} />
      <GeoJSONSource id={OVERLAY_SOURCE_ID} data={overlayData}>
        {OVERLAY_LAYERS.map(layer => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {markers?.map(marker => (
        <MarkerAnnotation
          key={marker.id}
          marker={marker}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
      {pin && <PinAnnotation pin={pin} onDragEnd={onPinMove && movePin} />}
    </MapLibreMap>
  );
}

/** `styleUrl` is the address of a MapLibre style document. */
export function createMapView(styleUrl: string): ComponentType<MapViewProps> {
  return function MapView(props) {
    return <MapLibreView {...props} styleUrl={styleUrl} />;
  };
}

const styles = StyleSheet.create({
  map: {flex: 1, backgroundColor: colors.mapLand},
});
