import * as Location from 'expo-location';

export const location = {
  /**
   * Requests foreground permission and reads the position once.
   * @returns {Promise<{status: 'granted', lat: number, lng: number} | {status: 'denied' | 'unavailable'}>}
   */
  async getCoordinates() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    try {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
      });
      return { status: 'granted', lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Location services are off, or the device has no fix.
      return { status: 'unavailable' };
    }
  },
};
