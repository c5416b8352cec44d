// All that the first frame of Today can do without. On the web this is a second bundle, with the libraries only it needs.
export { AccountScreen } from '../account';
export { DrillEditScreen, DrillEntryScreen, DrillsScreen } from '../drills';
export { GameEditScreen, GamesScreen } from '../games';
export { HistoryScreen, RecordScreen } from '../history';
export { JournalEditScreen } from '../journal';
export { PrivacyScreen, TermsScreen } from '../legal';
export { PaywallScreen } from '../premium';
export { ProgressScreen } from '../progress';
export { ReportScreen } from '../report';
export { LogSetScreen, SetEditScreen, SetsScreen } from '../sets';
export { SettingsScreen } from '../settings';
export { RecoveryScreen } from '../shell/RecoveryScreen';
export { AddSeveralDialog } from '../today/AddSeveralDialog';
export { GoalDialog } from '../today/GoalDialog';
export { SweepingRing } from '../today/SweepingRing';
