import type { ReactElement } from 'react';

import { Scene } from '@/components/illustrations/Scene';
import type { Adventure } from '@/domain/adventure';

import { KindBadge } from './KindBadge';

export function AdventureScene({ adventure }: { adventure: Adventure }): ReactElement {
  const { kind, illustrationId } = adventure;
  return <Scene kind={kind} illustrationId={illustrationId} badge={<KindBadge kind={kind} />} />;
}
