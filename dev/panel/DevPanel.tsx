import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { toDateKey } from '@/domain/dates';
import { FREE_ENTITLEMENT, isPremiumActive } from '@/domain/entitlement';

import type { DevServices } from '../createDevServices';
import { DEFAULT_DEV_SETTINGS, type DevSettings } from '../devSettings';
import type { DevSettingsStore } from '../loadDevSettingsStore';
import { DATE_STEPS, SAMPLES, SETTING_CHOICES } from './panelChoices';
import { PANEL_COLORS, PanelButton, PanelSection } from './PanelControls';

interface DevPanelProps {
  services: DevServices;
  settings: DevSettingsStore;
  onClose: () => void;
}

/** An opaque full-screen view. The app stays mounted behind it, so an open form keeps its text. */
export function DevPanel({ services, settings, onClose }: DevPanelProps): ReactElement {
  const current = useStore(settings);
  const insets = useSafeAreaInsets();
  const now = services.getNow();
  const subscriptionStatus = isPremiumActive(current.entitlement, now) ? 'active' : 'inactive';

  async function reloadWith(changes: Partial<DevSettings>): Promise<void> {
    await settings.update(changes);
    await reloadAppAsync();
  }

  return (
    <Modal presentationStyle="fullScreen" aria-label="Dev panel" onRequestClose={onClose}>
      <View style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text role="heading" style={styles.heading}>
            Dev panel
          </Text>
          <PanelButton label="Close dev panel" onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <PanelSection title="Replace all data and sign out">
            {Object.entries(SAMPLES).map(([label, pendingSample]) => (
              <PanelButton
                key={label}
                label={label}
                onPress={() => reloadWith({ pendingSample })}
              />
            ))}
          </PanelSection>
          <PanelSection title={`Date: ${toDateKey(now)}`}>
            {Object.entries(DATE_STEPS).map(([label, dayCount]) => (
              <PanelButton
                key={label}
                label={label}
                onPress={() => settings.update({ dayOffset: current.dayOffset + dayCount })}
              />
            ))}
            <PanelButton label="Real date" onPress={() => settings.update({ dayOffset: 0 })} />
          </PanelSection>
          <PanelSection title={`Fake subscription: ${subscriptionStatus}`}>
            <PanelButton label="Expire" onPress={services.billing.expire} />
            <PanelButton
              label="Forget purchases"
              onPress={() => settings.update({ entitlement: FREE_ENTITLEMENT })}
            />
          </PanelSection>
          {SETTING_CHOICES.map(({ title, name, values }) => (
            <PanelSection key={name} title={title}>
              {Object.entries(values).map(([label, value]) => (
                <PanelButton
                  key={label}
                  label={label}
                  isSelected={current[name] === value}
                  onPress={() => settings.update({ [name]: value })}
                />
              ))}
            </PanelSection>
          ))}
          <PanelSection title="Restart">
            <PanelButton label="Reload" onPress={() => reloadAppAsync()} />
            <PanelButton
              label="Reset dev settings"
              onPress={() => reloadWith(DEFAULT_DEV_SETTINGS)}
            />
          </PanelSection>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: PANEL_COLORS.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 16,
  },
  heading: { color: PANEL_COLORS.text, fontSize: 24, fontWeight: '700' },
  content: { gap: 20, paddingHorizontal: 16, paddingBottom: 16 },
});
