export { GoalDialog } from './GoalDialog';
export { TodayScreen } from './TodayScreen';
