// Placeholders, replaced by the feature.
export const useWatchLink = (): null => null;
