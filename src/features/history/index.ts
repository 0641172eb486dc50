// Placeholders, replaced by the feature.
export const HistoryScreen = (): null => null;
