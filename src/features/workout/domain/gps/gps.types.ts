import type { RoutePoint } from '@/shared/domain/session.types';

export interface Fix extends RoutePoint {
  /** The receiver's own estimate of its error, where it gives one. */
  accuracyM?: number | null;
}

/** One step of the filter. It may hold fixes back until later ones show whether to believe them. */
export interface Stage {
  push(fix: Fix): void;
  /** No more fixes will come: decide about those held back. */
  flush(): void;
}
