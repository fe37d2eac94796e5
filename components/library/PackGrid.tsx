import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { packs } from '@/catalogue';
import { getIllustration } from '@/components/illustrations/pictures';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Grid, Row } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppStore } from '@/hooks/useAppStore';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useTheme } from '@/hooks/useTheme';

export function PackGrid(): ReactElement {
  const { cardStyle, colors } = useTheme();
  const navigation = useAppNavigation();
  const isPremium = useAppStore((state) => state.isPremium);
  const requirePremium = usePremiumGate();

  return (
    <Grid gap="sm" minColumnWidth={126} columnCounts={[2]}>
      {packs.map(({ id, name, kind, illustrationId }) => (
        <Touchable
          key={id}
          label={`${name} pack${isPremium ? '' : ', locked'}`}
          onPress={() => requirePremium(() => navigation.navigate('Pack', { packId: id }))}
          style={[styles.pack, cardStyle, { backgroundColor: colors[kind].surface }]}
        >
          <Row style={styles.top}>
            <Picture source={getIllustration(illustrationId)} size={68} />
            <Icon
              name={isPremium ? 'chevron-forward' : 'lock-closed'}
              color={colors[kind].text}
              size={22}
            />
          </Row>
          <AppText variant="chip" color={colors[kind].text}>
            {name}
          </AppText>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  pack: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.sm, borderRadius: RADIUS.row },
  top: { alignItems: 'flex-start', justifyContent: 'space-between' },
});
