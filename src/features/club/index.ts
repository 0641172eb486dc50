// Placeholders, replaced by the feature.
export const ClubScreen = (): null => null;
export const AthleteScreen = (): null => null;
export const AthleteFormScreen = (): null => null;
