export { AthleteSearch } from './components/AthleteSearch';
export { WithAthlete } from './components/WithAthlete';
export { readAthletes, useAthletes } from './hooks/queries';
export { AthleteFormScreen } from './screens/AthleteFormScreen';
