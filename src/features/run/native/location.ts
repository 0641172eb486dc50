import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { logError } from '@/infrastructure/errorLog';

import type { LocationAccess, LocationSource } from './location.types';
import { watchInBackground } from './locationTask';

async function accessOf(ask: () => Promise<Location.LocationPermissionResponse>): Promise<LocationAccess> {
  try {
    // With services off, iOS reports the permission as denied, so they are checked first.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { status, ios, android } = await ask();
    if (status !== 'granted') return status === 'denied' ? 'denied' : 'undetermined';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
  } catch (error) {
    logError('location.check', error);
    return 'unsupported';
  }
}

export const locationSource: LocationSource = {
  check: () => accessOf(Location.getForegroundPermissionsAsync),
  request: () => accessOf(Location.requestForegroundPermissionsAsync),
  watch: watchInBackground,
  worksLocked: true,
  openSettings: () =>
    void Linking.openSettings().catch((error: unknown) => logError('location.settings', error)),
};
