export { SetEditScreen as default } from '../../src/components/sets';
