// Placeholders, replaced by the feature.
export const SessionReportScreen = (): null => null;
