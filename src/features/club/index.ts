export { WithAthlete } from './components/WithAthlete';
export { AthleteFormScreen } from './screens/AthleteFormScreen';
export { AthleteScreen } from './screens/AthleteScreen';
export { ClubScreen } from './screens/ClubScreen';
