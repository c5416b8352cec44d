export { LogSetScreen } from './LogSetScreen';
export { SetEditScreen } from './SetEditScreen';
export { SetsScreen } from './SetsScreen';
