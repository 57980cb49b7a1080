import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';

const mockSetCamera = jest.fn();

jest.mock('../../components/common/Icon', () => 'Icon');
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: { setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn(), StyleURL: {} },
    MapView: (props) => <View testID="map" {...props} />,
    MarkerView: (props) => <View testID="marker" {...props} />,
    Camera({ ref }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
  };
});

const PROPS = {
  origin: { lat: 38.8, lng: -77.2 },
  centres: [{ id: 'centre-1', name: 'Ballston', lat: 38.9, lng: -77.1 }],
  bounds: { north: 39, south: 38, east: -77, west: -78 },
  insets: { top: 120, bottom: 28 },
  recentreCount: 0,
  onSelectCentre: jest.fn(),
  onLoadError: jest.fn(),
};

function loadAdapter(accessToken = 'pk.test') {
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { mapboxToken: accessToken } } }));
  return require('../CentreMap').default;
}

function renderMap() {
  const CentreMap = loadAdapter();
  render(<CentreMap {...PROPS} />);
  return (changedProps) => screen.rerender(<CentreMap {...PROPS} {...changedProps} />);
}

describe('at import', () => {
  it('passes the token to Mapbox', () => {
    jest.isolateModules(() => loadAdapter('pk.public'));

    expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.public');
  });

  it('disables telemetry', () => {
    jest.isolateModules(() => loadAdapter());

    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('exports null without a token', () => {
    jest.isolateModules(() => expect(loadAdapter('')).toBeNull());
  });
});

it('passes marker coordinates as longitude, latitude', () => {
  renderMap();

  expect(screen.getAllByTestId('marker').map(({ props }) => props.coordinate)).toEqual([
    [-77.2, 38.8],
    [-77.1, 38.9],
  ]);
});

it('reports the id of a pressed marker', () => {
  renderMap();

  fireEvent.press(screen.getByRole('button', { name: 'Map marker for Ballston' }));

  expect(PROPS.onSelectCentre).toHaveBeenCalledWith('centre-1');
});

it.each(['logoPosition', 'attributionPosition'])('keeps %s above the list', (propName) => {
  renderMap();

  expect(screen.getByTestId('map').props[propName].bottom).toBeGreaterThan(PROPS.insets.bottom);
});

it('moves the camera to changed bounds', () => {
  const updateProps = renderMap();

  updateProps({ bounds: { ...PROPS.bounds, north: 40 } });

  expect(mockSetCamera.mock.lastCall[0].bounds).toEqual({ ne: [-77, 40], sw: [-78, 38] });
});

it('leaves the camera unchanged when equal bounds are rendered again', () => {
  const updateProps = renderMap();

  updateProps({ bounds: { ...PROPS.bounds } });

  expect(mockSetCamera).toHaveBeenCalledTimes(1);
});

it('reports an error during the first load', () => {
  renderMap();

  fireEvent(screen.getByTestId('map'), 'mapLoadingError');

  expect(PROPS.onLoadError).toHaveBeenCalled();
});

it('ignores a tile error after the first load', () => {
  renderMap();

  fireEvent(screen.getByTestId('map'), 'didFinishLoadingMap');
  fireEvent(screen.getByTestId('map'), 'mapLoadingError');

  expect(PROPS.onLoadError).not.toHaveBeenCalled();
});
