export { RestorePrompts } from './RestorePrompts';
export { SettingsScreen } from './SettingsScreen';
