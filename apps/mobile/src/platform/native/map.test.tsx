import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import type { MapHandle, MapViewProps } from '../map';
import { nativeMap } from './map';

const mockFitToCoordinates = jest.fn();
const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockMapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({
      fitToCoordinates: mockFitToCoordinates,
      animateCamera: mockAnimateCamera,
    }));
    return <View {...props} testID="map" />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Polyline: View,
    Marker: View,
    PROVIDER_GOOGLE: 'google',
  };
});

const BOUNDS = { minLat: 46, minLon: 12, maxLat: 47, maxLon: 13 };
const PADDING = { top: 100, right: 0, bottom: 300, left: 0 };
const POINT = { lat: 46.5, lon: 12.9 };

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<nativeMap.View initialBounds={BOUNDS} accessibilityLabel="Map" {...props} />);
  return screen.getByTestId('map');
}

function finishLoading() {
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { height: 600 } } });
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

beforeEach(() => jest.clearAllMocks());

describe('View', () => {
  it('uses the Google provider in its light style', () => {
    expect(renderMap().props).toMatchObject({ provider: 'google', userInterfaceStyle: 'light' });
  });

  it('sets the padding before the map is ready', () => {
    expect(renderMap({ padding: PADDING }).props.mapPadding).toEqual(PADDING);
  });

  it('remounts its children when the map is recreated', () => {
    const map = renderMap({ children: <Text>line</Text> });
    finishLoading();
    const firstChild = screen.getByText('line');

    fireEvent(map, 'mapReady');

    expect(screen.getByText('line')).not.toBe(firstChild);
  });

  it('keeps the camera when the map is recreated', () => {
    const map = renderMap();
    finishLoading();

    fireEvent(map, 'mapReady');

    expect(mockFitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('fits the initial bounds inside the padding once the map is ready', () => {
    const map = renderMap({ padding: PADDING });

    finishLoading();

    expect(map.props.mapPadding).toEqual(PADDING);
    expect(mockFitToCoordinates).toHaveBeenCalledWith(
      [
        { latitude: 46, longitude: 12 },
        { latitude: 47, longitude: 13 },
      ],
      { animated: false },
    );
  });

  it('widens the bounds of a single point', () => {
    const map = renderMap({ initialBounds: { minLat: 46, minLon: 12, maxLat: 46, maxLon: 12 } });

    expect(map.props.initialRegion).toMatchObject({ latitudeDelta: 0.003, longitudeDelta: 0.003 });
  });

  it('centres on a point without changing the zoom', () => {
    const ref = createRef<MapHandle>();
    renderMap({ ref });
    finishLoading();

    ref.current?.centerOn(POINT);

    expect(mockAnimateCamera.mock.calls[0][0]).toEqual({
      center: { latitude: 46.5, longitude: 12.9 },
    });
  });

  it.each([
    { action: 'press', expectedCallCount: 1 },
    { action: 'polyline-press', expectedCallCount: 0 },
    { action: 'marker-press', expectedCallCount: 0 },
    { action: undefined, expectedCallCount: 0 },
  ])('calls onPress $expectedCallCount times for $action', ({ action, expectedCallCount }) => {
    const onPress = jest.fn();

    fireEvent.press(renderMap({ onPress }), { nativeEvent: { action } });

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });

  it.each([
    { isGesture: true, expectedCallCount: 1 },
    { isGesture: false, expectedCallCount: 0 },
  ])('calls onPan $expectedCallCount times for isGesture $isGesture', (testCase) => {
    const onPan = jest.fn();

    fireEvent(renderMap({ onPan }), 'regionChangeStart', {}, { isGesture: testCase.isGesture });

    expect(onPan).toHaveBeenCalledTimes(testCase.expectedCallCount);
  });

  it('reports the visible region as bounds', () => {
    const onBoundsChange = jest.fn();
    const region = { latitude: 46.5, longitude: 12.5, latitudeDelta: 1, longitudeDelta: 1 };

    fireEvent(renderMap({ onBoundsChange }), 'regionChangeComplete', region);

    expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
  });
});

describe('Line', () => {
  it.each([
    { onPress: jest.fn(), tappable: true },
    { onPress: undefined, tappable: false },
  ])('sets tappable to $tappable from onPress', ({ onPress, tappable }) => {
    const props = { points: [POINT], color: 'red', width: 3, zIndex: 1, onPress };

    render(<nativeMap.Line {...props} testID="line" />);

    expect(screen.getByTestId('line').props).toMatchObject({ tappable, strokeColor: 'red' });
  });

  it('gives a dashed line butt caps', () => {
    const props = { points: [POINT], color: 'red', width: 3, zIndex: 1 };

    render(<nativeMap.Line {...props} isDashed testID="line" />);

    expect(screen.getByTestId('line').props.lineCap).toBe('butt');
  });
});

describe('Marker', () => {
  function createMarker(contentKey: string, zIndex = 1) {
    return (
      <nativeMap.Marker point={POINT} contentKey={contentKey} zIndex={zIndex} testID="marker">
        <Text>{contentKey}</Text>
      </nativeMap.Marker>
    );
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('stops redrawing once its content is drawn', () => {
    render(createMarker('open'));

    act(() => jest.runAllTimers());

    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
  });

  it('remounts when zIndex changes', () => {
    render(createMarker('open', 1));
    const firstMarker = screen.getByTestId('marker');

    screen.rerender(createMarker('open', 2));

    expect(screen.getByTestId('marker')).not.toBe(firstMarker);
  });

  it('redraws when contentKey changes', () => {
    render(createMarker('open'));
    act(() => jest.runAllTimers());

    screen.rerender(createMarker('closed'));

    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(true);
  });
});
