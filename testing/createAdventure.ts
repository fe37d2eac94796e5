import type { Adventure } from '@/domain/adventure';

export function createAdventure(id: string, overrides: Partial<Adventure> = {}): Adventure {
  return {
    id,
    title: id,
    kind: 'physical',
    effort: 'gentle',
    minutes: 15,
    why: '',
    materials: [],
    steps: ['Begin.'],
    safetyNote: null,
    howToUrl: null,
    howToFormat: null,
    packId: null,
    tags: [],
    illustrationId: 'sun',
    isSeated: true,
    isAtHome: true,
    ...overrides,
  };
}
