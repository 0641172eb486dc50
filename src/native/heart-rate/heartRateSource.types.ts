export interface Reading {
  /** Epoch ms. */
  t: number;
  bpm: number;
  /** The beat-to-beat intervals since the last reading, where the device sends them. */
  rrMs: number[];
}

/** `pairAgain`: a browser forgets its devices when the page closes. */
export type BluetoothFault = 'unsupported' | 'off' | 'refused' | 'pairAgain' | 'failed';

export type HeartRateEvent =
  { type: 'connect' } | ({ type: 'sample' } & Reading) | { type: 'disconnect'; fault?: BluetoothFault };

export interface HeartRateSource {
  /** One attempt to connect and listen. A failure is a `disconnect`. The result ends the attempt. */
  open(emit: (event: HeartRateEvent) => void): () => void;
}

export interface Strap {
  id: string;
  name: string | null;
}

export interface ScanListener {
  onFound(strap: Strap): void;
  /** With no fault, the user closed the system's list. */
  onEnd(fault?: BluetoothFault): void;
}

export interface StrapRadio {
  /** The system shows its own list, so a strap that is found has already been chosen. */
  hasOwnList: boolean;
  /** The result stops the scan. */
  scan(listener: ScanListener): () => void;
  source(strapId: string): HeartRateSource;
}
