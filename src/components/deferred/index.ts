export { deferred } from './deferred';
export { deferredScreen } from './deferredScreen';
