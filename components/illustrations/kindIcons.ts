import type { IconName } from '@/components/ui/Icon';
import type { Kind } from '@/domain/adventure';

export const KIND_ICONS: Record<Kind, IconName> = {
  physical: 'walk',
  mental: 'bulb',
  social: 'people',
  creative: 'color-palette',
};
