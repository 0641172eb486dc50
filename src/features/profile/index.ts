export { LANGUAGE_NAMES } from './components/LanguageChoice';
export { BodyFields } from './components/personFields';
export { personForm, readBody } from './domain/personForm';
export { useLanding } from './hooks/useLanding';
export { ProfileProvider, useProfile, useProfileQuery } from './hooks/useProfile';
export { LanguageScreen } from './screens/LanguageScreen';
export { OnboardingScreen } from './screens/OnboardingScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { showPreferences } from './services/showPreferences';
