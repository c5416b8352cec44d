export { SetsScreen as default } from '../../src/components/sets';
