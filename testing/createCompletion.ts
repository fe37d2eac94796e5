import { randomUUID } from 'node:crypto';

import type { Completion } from '@/domain/records';

export function createCompletion(date: string, overrides: Partial<Completion> = {}): Completion {
  const createdAt = new Date(`${date}T08:00:00`).toISOString();
  return {
    id: randomUUID(),
    date,
    adventureId: 'front-door-safari',
    kind: 'physical',
    minutes: 15,
    mood: null,
    note: '',
    enjoyed: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...overrides,
  };
}
