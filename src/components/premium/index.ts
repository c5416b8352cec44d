export { PaywallScreen } from './PaywallScreen';
export { PlanSection } from './PlanSection';
