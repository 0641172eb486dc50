// Placeholders, replaced by the feature.
export const useWidgetSync = (): null => null;
