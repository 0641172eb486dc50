export { MainStack, mainStackSettings } from './navigation/MainStack';
export { MainTabs } from './navigation/MainTabs';
export { CrashScreen } from './startup/CrashScreen';
export { AppRoot } from './startup/AppRoot';
