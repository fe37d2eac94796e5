import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Screen, type ScreenLayoutProps } from './Screen';
import { Touchable } from './Touchable';

interface Props extends Pick<ScreenLayoutProps, 'children' | 'scrollKey'> {
  title: string;
  /** A line above the title. */
  overline: string;
}

/** A tab, with its title and the Settings button. */
export function TabScreen({ title, overline, children, scrollKey }: Props): ReactElement {
  const { borderWidth, colors, isStacked } = useTheme();
  const navigation = useAppNavigation();
  const settingsFrame = {
    borderWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  };

  return (
    <Screen scrollKey={scrollKey}>
      <View style={isStacked ? styles.stackedHeader : styles.header}>
        <View style={!isStacked && styles.titles}>
          <AppText variant="secondary">{overline}</AppText>
          <AppText variant="title" headingLevel={1}>
            {title}
          </AppText>
        </View>
        <Touchable
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={[styles.settings, isStacked && styles.stackedSettings, settingsFrame]}
        >
          <Icon name="settings-outline" color={colors.primary} isFixedSize />
          <AppText variant="caption" color={colors.primary} maxScale={isStacked ? 1.5 : 1.1}>
            Settings
          </AppText>
        </Touchable>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginBottom: -SPACE.xxs },
  stackedHeader: { flexDirection: 'column-reverse', gap: SPACE.xs },
  titles: { flex: 1 },
  settings: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
  stackedSettings: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
});
