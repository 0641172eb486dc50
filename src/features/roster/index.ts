export { RosterScreen } from './screens/RosterScreen';
