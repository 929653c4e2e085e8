import { render, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { NativeFenceMap } from './NativeFenceMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const props = {
  center: { lat: 40, lng: -74 },
  radiusM: 100,
  position: null,
  accentColor: '#62C268',
  isDark: true,
};

function listMarkerCoordinates() {
  return screen.UNSAFE_getAllByType(Marker).map(node => node.props.coordinate);
}

it('draws the fence around the site', () => {
  render(<NativeFenceMap {...props} />);

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 40, longitude: -74 },
    radius: 100,
  });
});

it('marks only the site while the position is unknown', () => {
  render(<NativeFenceMap {...props} />);

  expect(listMarkerCoordinates()).toEqual([{ latitude: 40, longitude: -74 }]);
});

it('marks a known position', () => {
  render(<NativeFenceMap {...props} position={{ lat: 40.001, lng: -74 }} />);

  expect(listMarkerCoordinates()).toContainEqual({
    latitude: 40.001,
    longitude: -74,
  });
});

it('sets no provider, so that iOS needs no key', () => {
  render(<NativeFenceMap {...props} />);

  expect(screen.UNSAFE_getByType(MapView).props.provider).toBeUndefined();
});
