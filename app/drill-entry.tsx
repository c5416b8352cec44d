export { DrillEntryScreen as default } from '../src/components/drills';
