export { PaywallScreen as default } from '../src/components/premium';
