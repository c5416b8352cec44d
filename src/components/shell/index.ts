export { AppFrame } from './AppFrame';
export { CrashScreen } from './CrashScreen';
export { MainTabs } from './MainTabs';
export { RootStack } from './RootStack';
export { UnknownRouteScreen } from './UnknownRouteScreen';
