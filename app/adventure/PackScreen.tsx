import { type ReactElement, useMemo } from 'react';

import { adventures, findPack } from '@/catalogue';
import { LockedPackScreen } from '@/components/adventure/LockedPackScreen';
import { Scene } from '@/components/illustrations/Scene';
import { AdventureList } from '@/components/library/AdventureList';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { formatCount } from '@/domain/formatting';
import { sortSuitableFirst } from '@/domain/searchAdventures';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';

export function PackScreen({ navigation, route }: ScreenProps<'Pack'>): ReactElement {
  const { packId } = route.params;
  const { colors } = useTheme();
  const isPremium = useAppStore((state) => state.isPremium);
  const settings = useAppStore((state) => state.settings);
  const packAdventures = useMemo(
    () =>
      sortSuitableFirst(
        adventures.filter((adventure) => adventure.packId === packId),
        settings,
      ),
    [packId, settings],
  );
  const pack = findPack(packId);

  if (!pack) throw new Error(`The catalogue has no pack with id "${packId}"`);
  if (!isPremium) return <LockedPackScreen />;
  return (
    <StackScreen>
      <Card banner={<Scene kind={pack.kind} illustrationId={pack.illustrationId} height={140} />}>
        <Column gap="xxs">
          <AppText variant="cardTitle" headingLevel={1}>
            {pack.name}
          </AppText>
          <AppText color={colors.textSecondary}>{pack.description}</AppText>
        </Column>
      </Card>
      <Section title={formatCount(packAdventures.length, 'adventure')}>
        <AdventureList
          adventures={packAdventures}
          onSelect={({ id }) => navigation.navigate('Adventure', { adventureId: id })}
        />
      </Section>
    </StackScreen>
  );
}
