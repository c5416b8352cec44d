export { RecordScreen as default } from '../src/components/history';
