import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnounceMessage } from '@/hooks/useAnnounce';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { MediaRow } from './Layout';
import { Picture } from './Picture';
import type { ToastContent } from './showToast';
import { Touchable } from './Touchable';

const VISIBLE_MS = 7000;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;
/** A toast cannot scroll, so its text stops growing while it still fits a small phone. */
const MAX_TEXT_SCALE = 1.4;

function ToastCard({
  title,
  message,
  picture,
  onClose,
}: ToastContent & { onClose: () => void }): ReactElement {
  const { cardStyle, colors, contentWidth } = useTheme();
  const text = `${title}. ${message}`;
  useAnnounceMessage(text);

  return (
    <Touchable
      label={`${text} Close`}
      onPress={onClose}
      style={[
        styles.card,
        cardStyle,
        { width: contentWidth + SPACE.md, borderWidth: 2, borderColor: colors.primary },
      ]}
    >
      <MediaRow
        leading={
          picture ? (
            <Picture source={picture} size={52} />
          ) : (
            <Icon name="information-circle" color={colors.primary} size={32} />
          )
        }
        trailing={<Icon name="close" color={colors.textSecondary} />}
      >
        <AppText variant="heading" maxScale={MAX_TEXT_SCALE}>
          {title}
        </AppText>
        <AppText variant="secondary" maxScale={MAX_TEXT_SCALE}>
          {message}
        </AppText>
      </MediaRow>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} onClose={() => hide()} />,
};

export function ToastHost(): ReactElement {
  const { reduceMotion } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="app"
      config={TOAST_CONFIG}
      topOffset={insets.top}
      visibilityTime={VISIBLE_MS}
      swipeable={false}
      animationConfig={reduceMotion ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, borderRadius: RADIUS.row },
});
