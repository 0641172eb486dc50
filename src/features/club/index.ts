export { WithAthlete } from './components/WithAthlete';
export { useAthletes } from './hooks/queries';
export { AthleteFormScreen } from './screens/AthleteFormScreen';
export { AthleteScreen } from './screens/AthleteScreen';
export { ClubScreen } from './screens/ClubScreen';
