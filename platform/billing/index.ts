export { createStoreBilling } from './storeBilling';
