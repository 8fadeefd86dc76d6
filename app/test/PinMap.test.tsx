import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import PinMap from '../src/Components/PinMap/PinMap';
import * as config from '../src/constant/config';
import {ThemeProvider} from '../src/context/theme';
import '../src/i18n';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));

const SPOT = {lat: 39.7392, lon: -104.9903};

function mapOn(system, key, onMove?) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.replaceProperty(config, 'MAPS_API_KEY', key);
  render(
    <PinMap
      label="Map"
      centre={SPOT}
      pin={SPOT}
      reachMiles={1}
      onMove={onMove}
    />,
    {wrapper: ThemeProvider},
  );
  return screen.UNSAFE_queryByType('MapView');
}

afterEach(() => jest.restoreAllMocks());

test('Android with no key gets the pin pad, and never mounts the map', () => {
  expect(mapOn('android', '')).toBeNull();
  expect(screen.getByText('Rings are 0.5 mi apart')).toBeTruthy();
});

test.each([
  ['android', 'sample-key'],
  ['ios', ''],
])(
  '%s with the key %j gets the map, where a tap moves the pin',
  (system, key) => {
    const onMove = jest.fn();
    fireEvent.press(mapOn(system, key, onMove), {
      nativeEvent: {coordinate: {latitude: 39.75, longitude: -105}},
    });
    expect(onMove).toHaveBeenCalledWith({lat: 39.75, lon: -105});
  },
);
