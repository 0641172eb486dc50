export { BackupReminder } from './components/BackupReminder';
export { StorageFaultScreen } from './screens/StorageFaultScreen';
export { RestoreScreen } from './screens/RestoreScreen';
export { YourDataScreen } from './screens/YourDataScreen';
export { listenForInstallOffer } from './hooks/useInstallOffer';
