import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { location } from '../location';

jest.mock('expo-location');

beforeEach(() => requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }));

it('resolves with the coordinates', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 38.72, longitude: -9.14 } });

  expect(await location.getCoordinates()).toEqual({ status: 'granted', lat: 38.72, lng: -9.14 });
});

it('reports a denied permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getCoordinates()).toEqual({ status: 'denied' });
});

it('reports disabled location services as unavailable', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getCoordinates()).toEqual({ status: 'unavailable' });
});
