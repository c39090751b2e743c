import type {Coordinates} from '@/domain/coordinates';

export interface MapRegion {
  center: Coordinates;
  zoom: number;
}

/** A region to show, or points to fit into the view. */
export type MapCamera = MapRegion | {points: Coordinates[]};

export interface MapPinAppearance {
  /** Grey instead of blue: the position cannot hold an address. */
  isMuted?: boolean;
  /** Callout text above the pin. */
  hint?: string;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
}

export interface MapRoute {
  /** The part on roads, drawn solid. Empty when there is no route. */
  line: Coordinates[];
  /** Parts without a mapped road, drawn dashed. */
  connectors: [Coordinates, Coordinates][];
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The map moves whenever this object's identity changes. */
  camera: MapCamera;
  /**
   * Heights, in dp, that other views cover. The camera centres and fits within
   * the remainder, and the attribution stays above `bottom`.
   */
  insets?: {top: number; bottom: number};
  /** Disables all gestures. */
  isStatic?: boolean;
  pin?: MapPinAppearance & {position: Coordinates};
  /** Called after a tap on the map or a drag of the pin. Makes the pin draggable. */
  onPinMove?: (position: Coordinates) => void;
  markers?: MapMarker[];
  onMarkerPress?: (id: string) => void;
  userLocation?: {position: Coordinates; accuracyM: number};
  route?: MapRoute;
  /** Called when the camera comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called when the map style fails to load. */
  onLoadError?: () => void;
}
