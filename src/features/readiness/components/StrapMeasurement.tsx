// Placeholder until features/heart-rate lands.
export const StrapMeasurement = (_: { onMeasured(restingHr: number, hrvMs: number | null): void }): null =>
  null;
