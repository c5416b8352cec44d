export { JournalEditScreen } from './JournalEditScreen';
