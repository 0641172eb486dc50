// Placeholders, replaced by the feature.
export const HeartRateDevicesScreen = (): null => null;
