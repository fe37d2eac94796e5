import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AccountRow } from '@/components/account/AccountRow';
import { describeSubscription } from '@/components/paywall/describeSubscription';
import { DataControls } from '@/components/settings/DataControls';
import { ReminderControls } from '@/components/settings/ReminderControls';
import { useSetting } from '@/components/settings/useSetting';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { List, ListRow, SwitchRow } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/StackScreen';
import { type DocumentId, DOCUMENTS } from '@/constants/documents';
import {
  APPEARANCE_LABELS,
  EFFORT_LABELS,
  SPEECH_RATES,
  TEXT_SIZE_LABELS,
} from '@/constants/labels';
import type { ScreenProps } from '@/constants/routes';
import type { Settings } from '@/domain/records';
import { useAppStore } from '@/hooks/useAppStore';

const DOCUMENT_ROWS: [DocumentId, IconName][] = [
  ['disclaimer', 'medkit'],
  ['privacy', 'lock-closed'],
  ['terms', 'document-text'],
  ['credits', 'heart'],
];

function describeSuitability({ defaultEffort, seatedOnly, atHomeOnly }: Settings): string {
  return [EFFORT_LABELS[defaultEffort], seatedOnly && 'seated', atHomeOnly && 'at home']
    .filter(Boolean)
    .join(', ');
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const settings = useAppStore((state) => state.settings);
  const hiddenCount = useAppStore((state) => state.hiddenAdventureIds.size);
  const subscriptionStatus = useAppStore((state) =>
    describeSubscription(state.entitlement, state.isPremium),
  );
  const [highContrast, setHighContrast] = useSetting('highContrast');

  return (
    <StackScreen title="Settings">
      <List>
        <ListRow
          icon="text"
          title="Text size"
          detail={TEXT_SIZE_LABELS[settings.textSize]}
          onPress={() => navigation.navigate('TextSize')}
        />
        <SwitchRow
          icon="contrast"
          title="High contrast"
          detail={highContrast ? 'On' : 'Off'}
          isOn={highContrast}
          onChange={setHighContrast}
        />
        <ListRow
          icon="moon"
          title="Appearance"
          detail={APPEARANCE_LABELS[settings.appearance]}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon="volume-high"
          title="Read-aloud speed"
          detail={SPEECH_RATES.find(({ value }) => value === settings.speechRate)?.label}
          onPress={() => navigation.navigate('SpeechRate')}
        />
      </List>
      <ReminderControls />
      <List>
        <ListRow
          icon="accessibility"
          title="What suits me"
          detail={describeSuitability(settings)}
          onPress={() => navigation.navigate('Suitability')}
        />
        <ListRow
          icon="eye-off"
          title="Hidden adventures"
          detail={hiddenCount > 0 ? `${hiddenCount} hidden` : 'None'}
          onPress={() => navigation.navigate('HiddenAdventures')}
        />
      </List>
      <List>
        <AccountRow />
        <ListRow
          icon="star"
          title="Daylark Plus"
          detail={subscriptionStatus}
          onPress={() => navigation.navigate('Subscription')}
        />
      </List>
      <List>
        {DOCUMENT_ROWS.map(([documentId, icon]) => (
          <ListRow
            key={documentId}
            icon={icon}
            title={DOCUMENTS[documentId].title}
            onPress={() => navigation.navigate('Document', { documentId })}
          />
        ))}
      </List>
      <DataControls />
      <AppText variant="secondary" isCentered>
        Daylark {Constants.expoConfig?.version ?? ''}
      </AppText>
    </StackScreen>
  );
}
