export { FocusCard } from './FocusCard';
export { JournalEditScreen } from './JournalEditScreen';
export { JournalLine } from './JournalLine';
export { MOOD_ICONS } from './moodIcons';
