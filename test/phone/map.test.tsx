import { act, renderAsync, screen } from '@testing-library/react-native';
import {
  fitCameraToBounds,
  toViewport,
} from '@turnout/mobile/src/native/map/camera';
import { GoogleMap } from '@turnout/mobile/src/native/map/GoogleMap';
import { createRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import MapView, { MapMarker } from 'react-native-maps';
import { emitLayout } from './support/layout';

const chicago = { south: 41.8, west: -87.7, north: 41.9, east: -87.6 };

describe('camera', () => {
  const layout = { width: 390, height: 800, top: 100, bottom: 300 };

  test('a fitted viewport contains the bounds', () => {
    const { bounds } = toViewport(fitCameraToBounds(chicago, layout), layout);
    expect(bounds.south).toBeLessThan(chicago.south);
    expect(bounds.west).toBeLessThan(chicago.west);
    expect(bounds.north).toBeGreaterThan(chicago.north);
    expect(bounds.east).toBeGreaterThan(chicago.east);
  });

  test('fits bounds that cross the antimeridian', () => {
    const bounds = { south: 52, west: 179.999, north: 52.001, east: -179.997 };
    const { center, zoom } = fitCameraToBounds(bounds, layout);
    expect(center.longitude).toBeCloseTo(-179.999, 4);
    expect(zoom).toBeGreaterThan(15);
  });

  test('limits the zoom for a single point', () => {
    const point = { south: 41.8, west: -87.7, north: 41.8, east: -87.7 };
    expect(fitCameraToBounds(point, layout).zoom).toBe(18);
  });

  test('returns a usable zoom when the padding covers the map', () => {
    const { zoom } = fitCameraToBounds(chicago, { ...layout, bottom: 900 });
    expect(zoom).toBeGreaterThan(0);
  });
});

describe('GoogleMap', () => {
  const marker = {
    id: 'unit-1',
    lat: 41.85,
    lng: -87.65,
    look: 'fresh',
    label: 'E-12, Fire',
    draw: () => null,
  };
  let props;
  let animateCamera;
  let redraw;

  const emitMapEvent = (handler: string, ...args) =>
    act(async () => screen.UNSAFE_getByType(MapView).props[handler](...args));

  const emitMapReady = () =>
    act(async () =>
      screen.UNSAFE_root.find(
        node => typeof node.type === 'string' && node.props.onMapReady,
      ).props.onMapReady(),
    );

  beforeEach(async () => {
    animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
    animateCamera.mockImplementation(() => {});
    redraw = jest.spyOn(MapMarker.prototype, 'redraw');
    redraw.mockImplementation(() => {});
    props = {
      ref: createRef(),
      initialBounds: chicago,
      markers: [marker],
      padding: { top: 0, bottom: 0 },
      onViewport: jest.fn(),
      onUserMove: jest.fn(),
    };
    await renderAsync(<GoogleMap {...props} />);
    await emitLayout();
  });

  afterEach(() => [animateCamera, redraw].forEach(spy => spy.mockRestore()));

  test('reports the viewport when the map is ready', async () => {
    await emitMapReady();
    expect(props.onViewport).toHaveBeenCalledWith(
      expect.objectContaining({
        centre: { lat: 41.88, lng: -87.63 },
        zoom: 14,
      }),
    );
  });

  test('defers a move until the map is ready', async () => {
    props.ref.current.moveTo({ lat: 1, lng: 2 }, 15);
    expect(animateCamera).not.toHaveBeenCalled();
    await emitMapReady();
    expect(animateCamera.mock.lastCall[0]).toEqual({
      center: { latitude: 1, longitude: 2 },
      zoom: 15,
    });
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with isGesture %j calls onUserMove %d times',
    async (isGesture, count) => {
      await emitMapEvent('onRegionChangeStart', {}, { isGesture });
      expect(props.onUserMove).toHaveBeenCalledTimes(count);
    },
  );

  test.each([
    [{ look: 'stale' }, 1],
    [{ lat: 41.86 }, 0],
  ])('after the change %j redraws a marker %d times', async (change, count) => {
    await emitMapReady();
    redraw.mockClear();
    await screen.rerenderAsync(
      <GoogleMap {...props} markers={[{ ...marker, ...change }]} />,
    );
    expect(redraw).toHaveBeenCalledTimes(count);
  });

  test.each([
    [true, 'E-12, Fire'],
    [false, undefined],
  ])(
    "with a screen reader %j a marker's title is %j",
    async (isEnabled, expected) => {
      await emitMapReady();
      const [, onScreenReaderChanged] = jest.mocked(
        AccessibilityInfo.addEventListener,
      ).mock.lastCall;
      await act(async () => onScreenReaderChanged(isEnabled));
      expect(screen.UNSAFE_getByType(MapMarker).props.title).toBe(expected);
    },
  );
});
