export { LogSetScreen } from './LogSetScreen';
export { QuickSets } from './QuickSets';
export { SetEditScreen } from './SetEditScreen';
export { SetsScreen } from './SetsScreen';
