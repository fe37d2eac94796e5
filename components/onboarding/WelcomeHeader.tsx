import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Halo } from '@/components/ui/Halo';
import { Logo } from '@/components/ui/Logo';
import { useTheme } from '@/hooks/useTheme';

export function WelcomeHeader(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <Halo size={184}>
        <Logo size={120} />
      </Halo>
      <AppText variant="figure" headingLevel={1}>
        Daylark
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        One small adventure, every day.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
});
