// What the map, slip viewer and date pickers pass to their native views, each
// of which is mocked as a host component.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { DateTimePickerProps } from '../../ports/dateTimePicker';
import type { MapMarker, StopMapProps } from '../../ports/stopMap';
import { AndroidDateTimePicker } from '../AndroidDateTimePicker';
import { IosDateTimePicker } from '../IosDateTimePicker';
import { SlipViewer } from '../SlipViewer';
import { StopMap } from '../StopMap';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-blob-util', () => ({
  fs: { unlink: jest.fn(() => Promise.resolve()) },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function getNativeViews(type: string) {
  return screen.UNSAFE_root.findAll(node => node.type === type);
}

function getNativeView(type: string) {
  return screen.UNSAFE_root.find(node => node.type === type);
}

describe('StopMap', () => {
  const STOPS = [
    { latitude: -23.75, longitude: -46.5 },
    { latitude: -23.625, longitude: -46.625 },
    { latitude: -23.5, longitude: -46.75 },
  ] as const;
  const CAMERA = {
    revision: 1,
    southWest: { latitude: -23.75, longitude: -46.75 },
    northEast: { latitude: -23.5, longitude: -46.5 },
  };

  function createMarker(id: string, coordinate: MapMarker['coordinate']) {
    return {
      id,
      coordinate,
      view: <Text>{id}</Text>,
      appearanceKey: 'default',
      zIndex: 1,
      accessibilityLabel: `Marker ${id}`,
    };
  }

  function renderMap(overrides: Partial<StopMapProps> = {}) {
    const fitToCoordinates = jest.fn();
    const props: StopMapProps = {
      pins: STOPS.map((stop, index) => createMarker(`${index + 1}`, stop)),
      polylines: [
        { id: 'route', coordinates: [...STOPS], color: 'blue', width: 4 },
      ],
      locationDot: null,
      camera: CAMERA,
      insets: { top: 80, right: 0, bottom: 240, left: 0 },
      colorScheme: 'light',
      accessibilityLabel: 'Map of stops',
      onPinPress: jest.fn(),
      ...overrides,
    };
    render(<StopMap {...props} />, {
      createNodeMock: () => ({ fitToCoordinates }),
    });
    return {
      fitToCoordinates,
      onPinPress: props.onPinPress,
      updateProps: (changes: Partial<StopMapProps>) =>
        screen.rerender(<StopMap {...props} {...changes} />),
    };
  }

  function loadMap(layout = { width: 390, height: 800 }) {
    fireEvent(getNativeView('MapView'), 'mapReady');
    fireEvent(getNativeView('MapView'), 'layout', { nativeEvent: { layout } });
  }

  function getMarkerCoordinates() {
    return getNativeViews('Marker').map(marker => marker.props.coordinate);
  }

  it('draws one pin per stop, in order, and no location dot', () => {
    renderMap();
    expect(getMarkerCoordinates()).toEqual(STOPS);
  });

  it("shows a pin's view under its spoken label", () => {
    renderMap();
    expect(screen.getByRole('button', { name: 'Marker 2' })).toHaveTextContent(
      '2'
    );
  });

  it('joins the stops with straight segments in order', () => {
    renderMap();
    expect(getNativeView('Polyline').props).toMatchObject({
      coordinates: STOPS,
      strokeColor: 'blue',
      strokeWidth: 4,
    });
  });

  it('draws the location dot once there is a position', () => {
    const position = { latitude: -23.6, longitude: -46.6 };
    renderMap().updateProps({ locationDot: createMarker('me', position) });
    expect(getMarkerCoordinates()).toEqual([...STOPS, position]);
  });

  it('reports the id of a pressed pin', () => {
    const { onPinPress } = renderMap();
    fireEvent.press(screen.getByLabelText('Marker 3'));
    expect(onPinPress).toHaveBeenCalledWith('3');
  });

  it('recreates only the marker whose appearance changed', () => {
    const firstPin = createMarker('1', STOPS[0]);
    const secondPin = createMarker('2', STOPS[1]);
    const { updateProps } = renderMap({ pins: [firstPin, secondPin] });
    const previousMarkers = getNativeViews('Marker');
    updateProps({ pins: [firstPin, { ...secondPin, appearanceKey: 'next' }] });
    expect(
      getNativeViews('Marker').map(marker => previousMarkers.includes(marker))
    ).toEqual([true, false]);
  });

  it("turns off Android's directions toolbar", () => {
    renderMap();
    expect(getNativeView('MapView').props.toolbarEnabled).toBe(false);
  });

  it('fits the bounds without animation when the map loads', () => {
    const { fitToCoordinates } = renderMap();
    loadMap();
    expect(fitToCoordinates).toHaveBeenCalledWith(
      [CAMERA.southWest, CAMERA.northEast],
      expect.objectContaining({ animated: false })
    );
  });

  it('does not fit the bounds into a map without a size', () => {
    const { fitToCoordinates } = renderMap();
    loadMap({ width: 0, height: 0 });
    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  it('keeps the camera while its revision is unchanged', () => {
    const { fitToCoordinates, updateProps } = renderMap();
    loadMap();
    updateProps({ camera: { ...CAMERA, northEast: STOPS[1] } });
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('animates to the bounds of a new revision', () => {
    const { fitToCoordinates, updateProps } = renderMap();
    loadMap();
    updateProps({ camera: { ...CAMERA, revision: 2, northEast: STOPS[1] } });
    expect(fitToCoordinates).toHaveBeenLastCalledWith(
      [CAMERA.southWest, STOPS[1]],
      expect.objectContaining({ animated: true })
    );
  });

  it('starts on the bounds before the map has loaded', () => {
    renderMap();
    expect(getNativeView('MapView').props.initialRegion).toEqual({
      latitude: -23.625,
      longitude: -46.625,
      latitudeDelta: 0.25,
      longitudeDelta: 0.25,
    });
  });
});

describe('SlipViewer', () => {
  function renderSlip(format: 'pdf' | 'html') {
    const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
    render(
      <SlipViewer
        url="https://bank.example/slip"
        format={format}
        accessibilityLabel="Duplicate slip"
        {...callbacks}
      />
    );
    return callbacks;
  }

  it.each([
    ['pdf', 'Pdf'],
    ['html', 'WebView'],
  ] as const)('requests %s in the %s view with no headers', (format, type) => {
    renderSlip(format);
    expect(getNativeView(type).props.source).toEqual({
      uri: 'https://bank.example/slip',
    });
  });

  it("verifies the certificate of a PDF's host", () => {
    renderSlip('pdf');
    expect(getNativeView('Pdf').props.trustAllCerts).toBe(false);
  });

  it('deletes the downloaded PDF when it closes', () => {
    renderSlip('pdf');
    fireEvent(getNativeView('Pdf'), 'loadComplete', 1, '/cache/slip.pdf');
    screen.unmount();
    expect(ReactNativeBlobUtil.fs.unlink).toHaveBeenCalledWith(
      '/cache/slip.pdf'
    );
  });

  it('reports a loaded page', () => {
    const { onLoad } = renderSlip('html');
    fireEvent(getNativeView('WebView'), 'load');
    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('reports an HTTP error page as a failure and not as loaded', () => {
    const { onLoad, onError } = renderSlip('html');
    fireEvent(getNativeView('WebView'), 'httpError');
    fireEvent(getNativeView('WebView'), 'load');
    expect(onError).toHaveBeenCalledTimes(1);
    expect(onLoad).not.toHaveBeenCalled();
  });

  it.each([
    ['https://cdn.bank.example/slip', true],
    ['http://bank.example/slip', false],
    ['intent://pay', false],
    ['vaivem://announcements/1', false],
  ])('lets a page navigate to %s: %s', (url, expected) => {
    renderSlip('html');
    const { onShouldStartLoadWithRequest } = getNativeView('WebView').props;
    expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
  });
});

describe('date and time pickers', () => {
  /** 23:30 on 8 January in São Paulo, with a maximum 10 minutes later. */
  function createProps(): DateTimePickerProps {
    return {
      value: Date.parse('2027-01-09T02:30:00Z'),
      maximumValue: Date.parse('2027-01-09T02:40:00Z'),
      utcOffsetMinutes: -180,
      language: 'pt-BR',
      colorScheme: 'light',
      accessibilityLabel: 'Quando',
      onChange: jest.fn(),
    };
  }

  function pickAndroidTime(pickerDate: string) {
    const props = createProps();
    render(<AndroidDateTimePicker {...props} />);
    fireEvent.press(screen.getByText('23:30'));
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    options.onValueChange!({} as never, new Date(pickerDate));
    return props;
  }

  it("iOS shows the operator's wall clock", () => {
    render(<IosDateTimePicker {...createProps()} />);
    expect(getNativeView('DateTimePicker').props).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2027-01-08T23:30:00Z'),
      maximumDate: new Date('2027-01-08T23:40:00Z'),
    });
  });

  it('iOS reports the picked wall clock as an instant', () => {
    const props = createProps();
    render(<IosDateTimePicker {...props} />);
    const pickerDate = new Date('2027-01-08T22:00:00Z');
    fireEvent(getNativeView('DateTimePicker'), 'valueChange', {}, pickerDate);
    expect(props.onChange).toHaveBeenCalledWith(
      Date.parse('2027-01-09T01:00:00Z')
    );
  });

  it("Android opens the calendar on the operator's date", () => {
    render(<AndroidDateTimePicker {...createProps()} />);
    fireEvent.press(screen.getByText('08/01/2027'));
    expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        mode: 'date',
        timeZoneName: 'UTC',
        value: new Date('2027-01-08T23:30:00Z'),
      })
    );
  });

  it('Android reports the picked wall clock as an instant', () => {
    const { onChange } = pickAndroidTime('2027-01-08T22:00:00Z');
    expect(onChange).toHaveBeenCalledWith(Date.parse('2027-01-09T01:00:00Z'));
  });

  it('Android clamps a time after the maximum', () => {
    const { onChange, maximumValue } = pickAndroidTime('2027-01-08T23:55:00Z');
    expect(onChange).toHaveBeenCalledWith(maximumValue);
  });
});
