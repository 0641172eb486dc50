export { WithAthlete } from './components/WithAthlete';
export { useAthletes } from './hooks/useAthletes';
export { AthleteFormScreen } from './screens/AthleteFormScreen';
export { AthleteScreen } from './screens/AthleteScreen';
export { ClubScreen } from './screens/ClubScreen';
