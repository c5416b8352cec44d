export { LogSetScreen as default } from '../../src/components/sets';
