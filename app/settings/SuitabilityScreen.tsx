import type { ReactElement } from 'react';

import { SuitabilityControls } from '@/components/settings/SuitabilityControls';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ScreenProps } from '@/constants/routes';
import { useAppStore } from '@/hooks/useAppStore';

export function SuitabilityScreen({ navigation }: ScreenProps<'Suitability'>): ReactElement {
  const hasHiddenAdventures = useAppStore((state) => state.hiddenAdventureIds.size > 0);
  return (
    <StackScreen
      title="What suits me"
      introduction="You can still choose any adventure in the Library."
    >
      <SuitabilityControls />
      {hasHiddenAdventures && (
        <Button
          label="See hidden adventures"
          variant="quiet"
          onPress={() => navigation.navigate('HiddenAdventures')}
        />
      )}
    </StackScreen>
  );
}
