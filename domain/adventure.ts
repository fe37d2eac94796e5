export const KINDS = ['physical', 'mental', 'social', 'creative'] as const;
export type Kind = (typeof KINDS)[number];

export const EFFORTS = ['gentle', 'steady', 'challenge'] as const;
export type Effort = (typeof EFFORTS)[number];

export interface Adventure {
  id: string;
  title: string;
  kind: Kind;
  effort: Effort;
  minutes: number;
  why: string;
  materials: string[];
  steps: string[];
  safetyNote: string | null;
  howToUrl: string | null;
  howToFormat: 'video' | 'guide' | null;
  /** `null` for a core adventure. */
  packId: string | null;
  tags: string[];
  illustrationId: string;
  /** Every step can be done sitting, in a wheelchair too. */
  isSeated: boolean;
  isAtHome: boolean;
}

export interface Pack {
  id: string;
  name: string;
  description: string;
  premium: boolean;
  illustrationId: string;
  /** Selects the pack's tint and scene. */
  kind: Kind;
}

export interface SuitabilityFilters {
  seatedOnly: boolean;
  atHomeOnly: boolean;
}

export function isSuitable(adventure: Adventure, filters: SuitabilityFilters): boolean {
  return (adventure.isSeated || !filters.seatedOnly) && (adventure.isAtHome || !filters.atHomeOnly);
}

/** Core adventures are free; a pack's need premium. */
export function isAvailable(adventure: Adventure, isPremium: boolean): boolean {
  return adventure.packId === null || isPremium;
}
