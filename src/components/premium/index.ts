export { PaywallScreen } from './PaywallScreen';
export { PlanSection } from './PlanSection';
export { PrivacySection } from './PrivacySection';
