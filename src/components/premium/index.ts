export { PaywallScreen } from './PaywallScreen';
export { resultNotice } from './resultNotice';
