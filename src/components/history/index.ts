export { HistoryScreen } from './HistoryScreen';
export { RecordScreen } from './RecordScreen';
