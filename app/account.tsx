import { deferredScreen } from '../src/components/deferred';

export default deferredScreen((parts) => parts.AccountScreen);
