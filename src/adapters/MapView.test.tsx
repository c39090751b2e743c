import {fireEvent, render, screen} from '@testing-library/react-native';

import {createMapView} from './MapView';

const mockSetStop = jest.fn();
const mockRefresh = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const {createElement, useImperativeHandle} = require('react');
  const createHost = name =>
    function Host({ref, ...props}) {
      useImperativeHandle(ref, () => ({
        setStop: mockSetStop,
        refresh: mockRefresh,
      }));
      return createElement(name, {...props, testID: name});
    };
  const names = 'Camera GeoJSONSource Layer Map Marker ViewAnnotation';
  return Object.fromEntries(
    names.split(' ').map(name => [name, createHost(name)]),
  );
});

const MapView = createMapView('https://maps.example.com/style.json');
const PARIS = {lat: 48.8566, lng: 2.3522};
const PARIS_EVENT = {nativeEvent: {lngLat: [2.3522, 48.8566]}};
const CAMERA = {center: {lat: -1.28, lng: 36.81}, zoom: 17};
const PIN = {position: CAMERA.center};

function emitEvent(componentName, eventName, event) {
  fireEvent(screen.getByTestId(componentName), eventName, event);
}

function renderLoadedMap(props = {}) {
  render(<MapView camera={CAMERA} {...props} />);
  emitEvent('Map', 'didFinishLoadingStyle');
  jest.clearAllMocks();
}

function panMap() {
  emitEvent('Map', 'regionDidChange', {
    nativeEvent: {center: [2.3522, 48.8566], zoom: 12, userInteraction: true},
  });
}

beforeEach(() => jest.clearAllMocks());

describe('camera', () => {
  test('applies a camera that changed while the style was loading', () => {
    render(<MapView camera={CAMERA} />);
    screen.rerender(<MapView camera={{center: PARIS, zoom: 15}} />);

    emitEvent('Map', 'didFinishLoadingStyle');

    expect(mockSetStop.mock.calls).toMatchObject([
      [{center: [2.3522, 48.8566], zoom: 15}],
    ]);
  });

  test('returns to an equal camera with a new identity', () => {
    renderLoadedMap();
    panMap();

    screen.rerender(<MapView camera={{...CAMERA}} />);

    expect(mockSetStop).toHaveBeenCalledTimes(1);
  });

  test('returns to an earlier camera that a gesture had overridden', () => {
    renderLoadedMap();
    panMap();
    screen.rerender(<MapView camera={{center: PARIS, zoom: 15}} />);

    screen.rerender(<MapView camera={CAMERA} />);

    expect(mockSetStop.mock.lastCall).toMatchObject([{zoom: 17}]);
  });

  test('stays still when other props change', () => {
    renderLoadedMap({insets: {top: 0, bottom: 200}});

    screen.rerender(
      <MapView camera={CAMERA} insets={{top: 0, bottom: 200}} pin={PIN} />,
    );

    expect(mockSetStop).not.toHaveBeenCalled();
  });

  test('follows new insets, rounded to integers', () => {
    renderLoadedMap();

    screen.rerender(
      <MapView camera={CAMERA} insets={{top: 99.6, bottom: 200.4}} />,
    );

    expect(mockSetStop.mock.calls).toMatchObject([
      [{padding: {top: 100, bottom: 200}}],
    ]);
  });

  test('ignores new insets after a gesture', () => {
    renderLoadedMap();
    panMap();

    screen.rerender(<MapView camera={CAMERA} insets={{top: 0, bottom: 200}} />);

    expect(mockSetStop).not.toHaveBeenCalled();
  });

  test('reports the region at rest', () => {
    const onRegionChange = jest.fn();
    renderLoadedMap({onRegionChange});

    panMap();

    expect(onRegionChange).toHaveBeenCalledWith({center: PARIS, zoom: 12});
  });
});

describe('pin', () => {
  const onPinMove = jest.fn();

  beforeEach(() => renderLoadedMap({pin: PIN, onPinMove}));

  test('moves by tap', () => {
    emitEvent('Map', 'press', PARIS_EVENT);

    expect(onPinMove).toHaveBeenCalledWith(PARIS);
  });

  test('moves by drag', () => {
    emitEvent('ViewAnnotation', 'dragEnd', PARIS_EVENT);

    expect(onPinMove).toHaveBeenCalledWith(PARIS);
  });

  test.each([undefined, {}, {nativeEvent: {}}])(
    'ignores the drag event %j',
    event => {
      emitEvent('ViewAnnotation', 'dragEnd', event);

      expect(onPinMove).not.toHaveBeenCalled();
    },
  );

  test('keeps a press on the pin from reaching the map', () => {
    const stopPropagation = jest.fn();

    emitEvent('ViewAnnotation', 'press', {...PARIS_EVENT, stopPropagation});

    expect(stopPropagation).toHaveBeenCalled();
  });

  test('redraws when its colour changes', () => {
    const pin = {...PIN, isMuted: true};

    screen.rerender(
      <MapView camera={CAMERA} pin={pin} onPinMove={onPinMove} />,
    );

    expect(mockRefresh).toHaveBeenCalled();
  });
});

test('reports the ID of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  const marker = {id: 'FR7H3Q', position: PARIS, accessibilityLabel: 'Home'};
  renderLoadedMap({markers: [marker], onMarkerPress});

  emitEvent('Marker', 'press', {stopPropagation: jest.fn()});

  expect(onMarkerPress).toHaveBeenCalledWith('FR7H3Q');
});

test('reports a style that failed to load', () => {
  const onLoadError = jest.fn();
  render(<MapView camera={CAMERA} onLoadError={onLoadError} />);

  emitEvent('Map', 'didFailLoadingMap');

  expect(onLoadError).toHaveBeenCalled();
});

test('disables the gestures of a static map', () => {
  renderLoadedMap({isStatic: true});

  expect(screen.getByTestId('Map').props).toMatchObject({
    dragPan: false,
    touchZoom: false,
    doubleTapZoom: false,
    doubleTapHoldZoom: false,
  });
});
