import type { ReactElement } from 'react';

import { adventures } from '@/catalogue';
import { PICTURES } from '@/components/illustrations/pictures';
import { PictureTile } from '@/components/illustrations/PictureTile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MediaRow } from '@/components/ui/Layout';
import { reportSaveFailure } from '@/components/ui/showToast';
import { Spotlight } from '@/components/ui/Spotlight';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Adventure } from '@/domain/adventure';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useAppStore } from '@/hooks/useAppStore';

export function HiddenAdventuresScreen(): ReactElement {
  const announce = useAnnounce();
  const hiddenAdventureIds = useAppStore((state) => state.hiddenAdventureIds);
  const setAdventureHidden = useAppStore((state) => state.setAdventureHidden);
  const hiddenAdventures = adventures.filter(({ id }) => hiddenAdventureIds.has(id));

  async function unhideAdventure({ id, title }: Adventure): Promise<void> {
    await setAdventureHidden(id, false);
    announce(`${title} can be suggested again`);
  }

  return (
    <StackScreen title="Hidden adventures">
      {hiddenAdventures.length === 0 && (
        <Spotlight
          picture={PICTURES.leaves}
          title="Nothing is hidden"
          message="If an adventure is not for you, choose “Don’t suggest this again” on its page."
        />
      )}
      {hiddenAdventures.map((adventure) => (
        <Card key={adventure.id}>
          <MediaRow
            leading={
              <PictureTile kind={adventure.kind} illustrationId={adventure.illustrationId} />
            }
          >
            <AppText variant="heading">{adventure.title}</AppText>
          </MediaRow>
          <Button
            label="Bring back"
            accessibilityLabel={`Bring back ${adventure.title}`}
            variant="secondary"
            isCompact
            onPress={() => reportSaveFailure(unhideAdventure(adventure))}
          />
        </Card>
      ))}
    </StackScreen>
  );
}
