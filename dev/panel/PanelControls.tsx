import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

// The panel uses none of the app's components, so that it still opens when they are broken.
export const PANEL_COLORS = {
  background: '#F1F5F9',
  surface: '#FFFFFF',
  text: '#0F172A',
  accent: '#4338CA',
};

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button one of a set of choices. */
  isSelected?: boolean;
}

export function PanelButton({ label, onPress, isSelected }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { color: PANEL_COLORS.text, fontSize: 16, fontWeight: '600' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: PANEL_COLORS.accent,
    backgroundColor: PANEL_COLORS.surface,
  },
  selected: { backgroundColor: PANEL_COLORS.accent },
  pressed: { opacity: 0.6 },
  label: { color: PANEL_COLORS.accent, fontSize: 16 },
  selectedLabel: { color: PANEL_COLORS.surface },
});
