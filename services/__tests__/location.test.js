import * as Location from 'expo-location';
import { locateDevice } from '../location';

jest.mock('expo-location');
jest.useFakeTimers();

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

it('uses a recent position without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 38, longitude: -77 },
  });

  expect(await locateDevice()).toEqual({ status: 'found', position: { lat: 38, lng: -77 } });
});

it('times out after 15 seconds without a position', async () => {
  const result = locateDevice();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

it('does not request a denied permission again', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  await locateDevice();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
