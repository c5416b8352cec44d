export { JournalEditScreen as default } from '../src/components/journal';
