export { createStoreBilling, type ProductIds } from './storeBilling';
