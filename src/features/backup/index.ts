export { BackupReminder } from './components/BackupReminder';
export { StorageGate } from './components/StorageGate';
export { RestoreScreen } from './screens/RestoreScreen';
export { YourDataScreen } from './screens/YourDataScreen';
