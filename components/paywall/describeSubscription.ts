import { toDateKey } from '@/domain/dates';
import type { Entitlement } from '@/domain/entitlement';
import { formatDayMonth, formatTimestampDate } from '@/domain/formatting';

export function describeSubscription(
  { expiresAt, inTrial }: Entitlement,
  isPremium: boolean,
): string {
  if (!isPremium) return 'Not subscribed';
  if (!expiresAt) return 'Active';
  return inTrial
    ? `Free trial until ${formatDayMonth(toDateKey(new Date(expiresAt)))}`
    : `Active until ${formatTimestampDate(expiresAt)}`;
}
