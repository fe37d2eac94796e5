import { listDates } from '@/domain/dates';
import type { Completion } from '@/domain/records';
import { createCompletion } from '@/testing/createCompletion';

export function createCompletionRecord(overrides: Partial<Completion> = {}) {
  const data = createCompletion('2027-01-14', overrides);
  return { type: 'completion' as const, id: data.id, data };
}

export function createCompletionRecords(recordCount: number) {
  return listDates('2020-01-01', recordCount).map((date) => createCompletionRecord({ date }));
}

/** Returns another version of `record`. */
export function editRecord(
  record: ReturnType<typeof createCompletionRecord>,
  changes: Partial<Completion>,
) {
  return { ...record, data: { ...record.data, ...changes } };
}
