export { ExportGpxButton } from './components/ExportGpxButton';
export { UnratedRow, WatchFilesButton } from './components/waysIn';
export { WatchFilesScreen } from './screens/WatchFilesScreen';
