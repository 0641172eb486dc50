// Placeholders, replaced by the feature.
export const SettingsScreen = (): null => null;
