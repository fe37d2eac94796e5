import { countDaysBetween, type DateKey } from './dates';

export interface Entitlement {
  premium: boolean;
  expiresAt: string | null;
  inTrial: boolean;
  lastCheckedAt: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  expiresAt: null,
  inTrial: false,
  lastCheckedAt: null,
};

const FREE_HISTORY_DAY_COUNT = 14;

export function isPremiumActive({ premium, expiresAt }: Entitlement, now: Date): boolean {
  return premium && (expiresAt === null || now.getTime() < Date.parse(expiresAt));
}

export function isDateLocked(date: DateKey, today: DateKey, isPremium: boolean): boolean {
  return !isPremium && countDaysBetween(date, today) > FREE_HISTORY_DAY_COUNT;
}
