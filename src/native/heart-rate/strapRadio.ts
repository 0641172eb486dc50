import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State, type Device, type Subscription } from 'react-native-ble-plx';

import { logError } from '@/infrastructure/errorLog';

import type { BluetoothFault, HeartRateSource, StrapRadio } from './heartRateSource.types';
import { HEART_RATE_MEASUREMENT, HEART_RATE_SERVICE, readPacket } from './packet';

const ANDROID_12 = 31;
const STATE_FAULTS: Partial<Record<State, BluetoothFault>> = {
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'refused',
  [State.Unsupported]: 'unsupported',
};

// The library keeps one instance. Making it raises the iOS prompt, so it waits for the first use.
const manager = (): BleManager => new BleManager();

/** Only a scan asks: a retry every few seconds must never raise a prompt. */
async function isPermitted(purpose: 'scan' | 'connect'): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const isOld = Platform.Version < ANDROID_12;
  if (purpose === 'connect') return isOld || PermissionsAndroid.check(BLUETOOTH_CONNECT);
  const answers = await PermissionsAndroid.requestMultiple(
    isOld ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT],
  );
  return Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED);
}

async function radioFault(purpose: 'scan' | 'connect'): Promise<BluetoothFault | undefined> {
  if (!(await isPermitted(purpose))) return 'refused';
  // iOS says "unknown" until the radio has started and its prompt is answered.
  return new Promise((resolve) => {
    const changes = manager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      changes.remove();
      resolve(STATE_FAULTS[state]);
    }, true);
  });
}

/** An attempt waits for the last one to let go, or that one's cancellation would end it. */
let released: Promise<unknown> = Promise.resolve();

const source = (strapId: string): HeartRateSource => ({
  open(emit) {
    const subscriptions: Subscription[] = [];
    let isOpen = true;
    let hasDialled = false;

    async function listen(): Promise<void> {
      await released;
      const fault = await radioFault('connect');
      if (fault) return emit({ type: 'disconnect', fault });
      if (!isOpen) return;

      hasDialled = true;
      const device = await manager().connectToDevice(strapId);
      if (!isOpen) return;
      subscriptions.push(device.onDisconnected(() => emit({ type: 'disconnect' })));
      emit({ type: 'connect' });

      await device.discoverAllServicesAndCharacteristics();
      if (!isOpen) return;
      subscriptions.push(
        device.monitorCharacteristicForService(
          HEART_RATE_SERVICE,
          HEART_RATE_MEASUREMENT,
          (error, packet) => {
            if (error) return emit({ type: 'disconnect' });
            const sample = readPacket(new DataView(toByteArray(packet?.value ?? '').buffer), Date.now());
            if (sample) emit(sample);
          },
        ),
      );
    }

    listen().catch((error: unknown) => {
      // A dial that the next retry has cancelled is no fault.
      if (isOpen) logError('strap.connect', error);
      emit({ type: 'disconnect' });
    });
    return () => {
      isOpen = false;
      subscriptions.forEach((subscription) => subscription.remove());
      // This rejects whenever the strap has already gone, which is what was wanted.
      if (hasDialled) released = Promise.allSettled([manager().cancelDeviceConnection(strapId)]);
    };
  },
});

export const strapRadio: StrapRadio = {
  hasOwnList: false,
  scan({ onFound, onEnd }) {
    let isWanted = true;
    let hasStarted = false;
    const report = ({ id, name, localName }: Device): void => onFound({ id, name: localName ?? name });
    function fail(error: unknown): void {
      logError('strap.scan', error);
      onEnd('failed');
    }

    async function start(): Promise<void> {
      const fault = await radioFault('scan');
      if (!isWanted) return;
      if (fault) return onEnd(fault);
      hasStarted = true;
      await manager().startDeviceScan([HEART_RATE_SERVICE], null, (error, device) =>
        device && !error ? report(device) : fail(error),
      );
      // A strap that another app on this phone is using no longer advertises. Only iOS lists those here.
      (await manager().connectedDevices([HEART_RATE_SERVICE])).forEach(report);
    }

    start().catch(fail);
    return () => {
      isWanted = false;
      if (hasStarted)
        manager()
          .stopDeviceScan()
          .catch((error: unknown) => logError('strap.scan', error));
    };
  },
  source,
};
