import type { ReactElement, ReactNode } from 'react';
import { type ImageSourcePropType, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useAnnounceMessage } from '@/hooks/useAnnounce';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Halo } from './Halo';
import { Column } from './Layout';
import { Picture } from './Picture';

interface Props {
  picture: ImageSourcePropType;
  title: string;
  message?: string;
  /** Use 1 when this is the screen's only heading. */
  headingLevel?: 1 | 2;
  /** Announces `title`. */
  isAlert?: boolean;
  /** Buttons, below the message. */
  children?: ReactNode;
}

/** A picture in a halo above a short message: empty, error, locked and success states. */
export function Spotlight({
  picture,
  title,
  message,
  headingLevel = 2,
  isAlert,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  useAnnounceMessage(isAlert ? title : null);

  return (
    <Column gap="md" style={styles.container}>
      <Column gap="xs" style={styles.centered}>
        <Halo size={148}>
          <Picture source={picture} size={88} />
        </Halo>
        <AppText
          variant={headingLevel === 1 ? 'title' : 'cardTitle'}
          headingLevel={headingLevel}
          isCentered
        >
          {title}
        </AppText>
        {message && (
          <AppText color={colors.textSecondary} isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACE.xs },
  centered: { alignItems: 'center' },
});
