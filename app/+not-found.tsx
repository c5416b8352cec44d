export { UnknownRouteScreen as default } from '../src/components/shell';
