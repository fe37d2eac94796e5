import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnounceMessage } from '@/hooks/useAnnounce';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MediaRow } from './Layout';

type NoticeTone = 'info' | 'warning' | 'error';

interface Props {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  /** Announces the notice and scrolls to it. An error always does. */
  isAlert?: boolean;
  /** Buttons, below the message. */
  children?: ReactNode;
}

const TONE_ICONS: Record<NoticeTone, IconName> = {
  info: 'information-circle',
  warning: 'warning',
  error: 'alert-circle',
};

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  isAlert,
  children,
}: Props): ReactElement {
  const { colors, isHighContrast } = useTheme();
  const { accent, text, backgroundColor } = {
    info: { accent: colors.primary, text: colors.text, backgroundColor: colors.surfaceMuted },
    warning: {
      accent: colors.warningText,
      text: colors.warningText,
      backgroundColor: colors.warningSurface,
    },
    error: { accent: colors.danger, text: colors.danger, backgroundColor: colors.surface },
  }[tone];
  const hasStrongBorder = isHighContrast || tone === 'error';
  const alertText =
    isAlert || tone === 'error' ? [title, message].filter(Boolean).join('. ') : null;
  const ref = useScrollIntoView(alertText);
  useAnnounceMessage(alertText);

  return (
    <View
      ref={ref}
      style={[
        styles.notice,
        { backgroundColor, borderColor: `${accent}30` },
        hasStrongBorder && { borderWidth: 2, borderColor: accent },
      ]}
    >
      <MediaRow
        isTopAligned
        leading={<Icon name={icon ?? TONE_ICONS[tone]} color={accent} size={26} />}
      >
        {title && (
          <AppText variant="chip" color={text}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" color={text}>
          {message}
        </AppText>
      </MediaRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.sm, gap: SPACE.xs, borderWidth: 1, borderRadius: RADIUS.chip },
});
