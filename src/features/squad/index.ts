export { ExportSheet } from './components/ExportSheet';
export { ProtocolChoice } from './components/ProtocolChoice';
export { SquadAhead } from './components/SquadAhead';
export { SquadTable } from './components/SquadTable';
export { arrange, FIRST_VIEW, type SquadRow, type SquadView } from './domain/squad';
export { useSquad } from './hooks/queries';
export { AthleteScreen } from './screens/AthleteScreen';
export { ClubScreen } from './screens/ClubScreen';
