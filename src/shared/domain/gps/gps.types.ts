import type { RoutePoint } from '@/shared/domain/session.types';

export interface Fix extends RoutePoint {
  /** The receiver's own estimate of its error, where it gives one. */
  accuracyM?: number | null;
  /** The receiver's own speed in m/s, where it gives one. It comes from the signal's pitch, so scatter spares it. */
  speedMs?: number | null;
}

/** A fix that has been smoothed. */
export interface Place extends Fix {
  /** How far the receiver's fixes then strayed from one second to the next. */
  scatterM: number;
}

/** One step of the filter. It may hold fixes back until later ones show whether to believe them. */
export interface Stage<Input = Fix> {
  push(fix: Input): void;
  /** Decide about those held back. Any that follow begin a new stretch. */
  flush(): void;
}
