import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { positionOf, type LocationAccess, type LocationSource } from './location.types';

async function accessOf(ask: () => Promise<Location.LocationPermissionResponse>): Promise<LocationAccess> {
  try {
    // With services off, iOS reports the permission as denied, so they are checked first.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { status, ios, android } = await ask();
    if (status !== 'granted') return status === 'denied' ? 'denied' : 'undetermined';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
  } catch {
    return 'unsupported';
  }
}

export const locationSource: LocationSource = {
  check: () => accessOf(Location.getForegroundPermissionsAsync),
  request: () => accessOf(Location.requestForegroundPermissionsAsync),
  watch(onPosition, onFault) {
    const watching = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        // The dialog asks for network positions, which a run neither needs nor has in airplane mode.
        mayShowUserSettingsDialog: false,
      },
      (report) => onPosition(positionOf(report)),
      onFault,
    ).catch(onFault);
    return () => void watching.then((subscription) => subscription?.remove());
  },
  openSettings: () => void Linking.openSettings().catch(() => undefined),
};
