import type { Timestamp } from '../../../shared/domain/time';

export type PlanKind = 'lifetime' | 'monthly';

export interface Entitlement {
  pro: boolean;
  kind: PlanKind | 'none';
  /** Set for the monthly plan only. */
  expiresAt?: Timestamp;
}

export const NO_ENTITLEMENT: Entitlement = { pro: false, kind: 'none' };

export const PLAN_LABELS = {
  lifetime: '買い切りプラン',
  monthly: '月額プラン',
  none: '無料プラン',
};

export function isEntitlementActive(
  { pro, expiresAt }: Entitlement,
  time: number,
): boolean {
  return pro && (expiresAt === undefined || time < Date.parse(expiresAt));
}
