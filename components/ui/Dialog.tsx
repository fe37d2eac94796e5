import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnounceMessage } from '@/hooks/useAnnounce';
import { ScrollIntoViewContext } from '@/hooks/useScrollIntoView';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

interface Props {
  title: string;
  message: string;
  /** The label of the last button, which like Android Back calls `onCancel`. */
  cancelLabel: string;
  onCancel: () => unknown;
  /** The other buttons, and any notice. */
  children?: ReactNode;
}

const MAX_WIDTH = 480;

/** Open while it is mounted. Unlike a system alert, it follows the app's text size and palette. */
export function Dialog({ title, message, cancelLabel, onCancel, children }: Props): ReactElement {
  const { cardStyle, colors, contentWidth, reduceMotion } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top + SPACE.md, paddingBottom: insets.bottom + SPACE.md };
  useAnnounceMessage(title);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reduceMotion ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, padding]}
        >
          <View
            onAccessibilityEscape={onCancel}
            style={[styles.card, cardStyle, { width: Math.min(contentWidth, MAX_WIDTH) }]}
          >
            <Column gap="xs">
              <AppText variant="cardTitle" headingLevel={1}>
                {title}
              </AppText>
              <AppText color={colors.textSecondary}>{message}</AppText>
            </Column>
            <Column gap="xs">
              {/* The screen behind cannot measure a view inside a modal. */}
              <ScrollIntoViewContext value={null}>{children}</ScrollIntoViewContext>
              <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            </Column>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: { padding: 20, gap: SPACE.lg, borderRadius: RADIUS.card },
});
