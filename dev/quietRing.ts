import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// The ring's library calls a deprecated helper, and in development Reanimated would say so on every tap.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
