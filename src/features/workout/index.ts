// Placeholders, replaced by the feature.
export const WorkoutPickerScreen = (): null => null;
export const LiveSessionScreen = (): null => null;
export const PastSessionScreen = (): null => null;
