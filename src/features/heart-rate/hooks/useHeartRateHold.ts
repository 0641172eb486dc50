import { useEffect } from 'react';

import { holdHeartRate } from '../store/connection.store';

/** Keeps the connection while the component is mounted. */
export function useHeartRateHold(): void {
  useEffect(() => holdHeartRate(), []);
}
