import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column } from './Layout';

export function LoadingIndicator({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column accessible role="progressbar" aria-label={message} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText variant="secondary" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.lg },
});
