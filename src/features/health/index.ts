// Placeholders, replaced by the feature.
export const HealthAccessScreen = (): null => null;
export const useHealthSync = (): null => null;
export const useHealthAccess = () => ({ available: false, connect: async (): Promise<void> => undefined });
