import { logError } from '@/infrastructure/errorLog';

import type { BluetoothFault, HeartRateSource, StrapRadio } from './heartRateSource.types';
import { HEART_RATE_MEASUREMENT, HEART_RATE_SERVICE, readPacket } from './packet';

const chosen = new Map<string, BluetoothDevice>();

async function radioFault(): Promise<BluetoothFault | undefined> {
  if (!navigator.bluetooth) return 'unsupported';
  return (await navigator.bluetooth.getAvailability()) ? undefined : 'off';
}

/** Only some browsers have `getDevices`, which hands back what was chosen on an earlier visit. */
const findDevice = async (id: string): Promise<BluetoothDevice | undefined> =>
  chosen.get(id) ?? (await navigator.bluetooth.getDevices?.())?.find((device) => device.id === id);

const source = (strapId: string): HeartRateSource => ({
  open(emit) {
    const attempt = new AbortController();
    const { signal } = attempt;

    async function listen(): Promise<void> {
      const fault = await radioFault();
      const device = fault ? undefined : await findDevice(strapId);
      if (!device?.gatt) return emit({ type: 'disconnect', fault: fault ?? 'pairAgain' });
      if (signal.aborted) return;

      const { gatt } = device;
      signal.addEventListener('abort', () => gatt.disconnect());
      await gatt.connect();
      if (signal.aborted) return;
      device.addEventListener('gattserverdisconnected', () => emit({ type: 'disconnect' }), { signal });
      emit({ type: 'connect' });

      const service = await gatt.getPrimaryService(HEART_RATE_SERVICE);
      const measurement = await service.getCharacteristic(HEART_RATE_MEASUREMENT);
      const onPacket = (): void => {
        const sample = measurement.value && readPacket(measurement.value, Date.now());
        if (sample) emit(sample);
      };
      measurement.addEventListener('characteristicvaluechanged', onPacket, { signal });
      await measurement.startNotifications();
    }

    listen().catch((error: unknown) => {
      if (!signal.aborted) logError('strap.connect', error);
      emit({ type: 'disconnect' });
    });
    return () => attempt.abort();
  },
});

export const strapRadio: StrapRadio = {
  hasOwnList: true,
  scan({ onFound, onEnd }) {
    async function choose(): Promise<void> {
      const fault = await radioFault();
      if (fault) return onEnd(fault);
      const device = await navigator.bluetooth.requestDevice({
        filters: [{ services: [HEART_RATE_SERVICE] }],
      });
      chosen.set(device.id, device);
      onFound({ id: device.id, name: device.name ?? null });
    }

    choose().catch((error: DOMException) => {
      const { name } = error;
      // Closing the browser's list is reported as "not found".
      if (name === 'NotFoundError') return onEnd();
      logError('strap.scan', error);
      onEnd(name === 'SecurityError' || name === 'NotAllowedError' ? 'refused' : 'failed');
    });
    // A page cannot close that list.
    return () => undefined;
  },
  source,
};
