export { RootStack as default, CrashScreen as ErrorBoundary } from '../src/components/shell';

// A screen opened by a link or a reload has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
