export type {
  BillingService,
  Product,
  PurchaseOutcome,
} from './application/BillingService';
export { ProAccess } from './application/ProAccess';
export { ProBadge } from './components/ProBadge';
export { ProGate, requirePro } from './components/ProGate';
export { ProStatusCard } from './components/ProStatusCard';
export {
  isEntitlementActive,
  NO_ENTITLEMENT,
  type Entitlement,
  type PlanKind,
} from './domain/Entitlement';
export type { ProFeature } from './domain/proFeatures';
export {
  ProAccessProvider,
  useIsPro,
  useProAccess,
} from './hooks/useProAccess';
export { PaywallScreen } from './screens/PaywallScreen';
