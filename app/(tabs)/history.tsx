import { deferred } from '../../src/components/deferred';

export default deferred((parts) => parts.HistoryScreen);
