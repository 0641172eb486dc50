// Placeholders, replaced by the feature.
export const YourDataScreen = (): null => null;
export const RestoreScreen = (): null => null;
export const BackupReminder = (): null => null;
export const StorageGate = ({ children }: import('react').PropsWithChildren): import('react').ReactNode =>
  children;
