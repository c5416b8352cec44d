export { DrillsScreen as default } from '../src/components/drills';
