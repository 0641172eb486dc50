import { useEffect, useState } from 'react';

import { strapRadio, type BluetoothFault, type Strap } from '@/native/heart-rate';

import { setStrap } from '../store/connection.store';
import type { Wearer } from '../store/devices.store';

export interface StrapScan {
  scanning: boolean;
  found: Strap[];
  fault: BluetoothFault | null;
  start(): void;
  stop(): void;
  pair(strap: Strap): void;
}

const IDLE: Pick<StrapScan, 'scanning' | 'found' | 'fault'> = { scanning: false, found: [], fault: null };

export function useStrapScan(wearer: Wearer): StrapScan {
  const [scan, setScan] = useState(IDLE);

  useEffect(() => {
    if (!scan.scanning) return undefined;
    return strapRadio.scan({
      onFound(strap) {
        if (strapRadio.hasOwnList) {
          setStrap(wearer, strap);
          setScan(IDLE);
        } else
          setScan((last) =>
            last.found.some(({ id }) => id === strap.id) ? last : { ...last, found: [...last.found, strap] },
          );
      },
      onEnd: (fault) => setScan({ ...IDLE, fault: fault ?? null }),
    });
  }, [scan.scanning, wearer]);

  return {
    ...scan,
    start: () => setScan({ ...IDLE, scanning: true }),
    stop: () => setScan(IDLE),
    pair(strap) {
      setStrap(wearer, strap);
      setScan(IDLE);
    },
  };
}
