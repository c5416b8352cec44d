export { DrillEditScreen as default } from '../src/components/drills';
