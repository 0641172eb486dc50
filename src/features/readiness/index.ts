// Placeholders, replaced by the feature.
export const TodayScreen = (): null => null;
export const StatusScreen = (): null => null;
export const DayDetailScreen = (): null => null;
export const CheckInScreen = (): null => null;
export const RecoveryScreen = (): null => null;
