import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { findAdventure } from '@/catalogue';
import { PictureTile } from '@/components/illustrations/PictureTile';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Layout';
import { Gradient } from '@/components/ui/Gradient';
import { UNKNOWN_ADVENTURE_TITLE } from '@/constants/labels';
import { createTheme, RADIUS, SPACE } from '@/constants/theme';
import { type DateKey, DAYS_IN_WEEK, shiftDate } from '@/domain/dates';
import { formatDateRange, formatWeekday } from '@/domain/formatting';
import type { Completion } from '@/domain/records';
import { ThemeContext, useTheme } from '@/hooks/useTheme';

interface Props {
  weekStart: DateKey;
  /** Only what may be shared: no note or mood. */
  entries: readonly Pick<Completion, 'id' | 'date' | 'adventureId' | 'kind'>[];
  ref: Ref<View>;
}

const MAX_WIDTH = 420;

/** The picture that "Share my week" sends. It looks the same whatever the sender's display settings. */
export function WeekPostcard({ weekStart, entries, ref }: Props): ReactElement {
  const theme = createTheme({ ...useTheme(), isDark: false, isHighContrast: false, textScale: 1 });
  const { colors } = theme;

  return (
    <ThemeContext value={theme}>
      <View style={styles.frame}>
        {/* Android removes a view that only lays out its children, and could not capture it. */}
        <View
          ref={ref}
          collapsable={false}
          testID="week-postcard"
          style={[styles.postcard, { backgroundColor: colors.hero }]}
        >
          <Gradient colors={[colors.hero, colors.heroGradientEnd]} />
          <Column gap="xxs">
            <AppText variant="cardTitle" headingLevel={2} color={colors.onHero}>
              My week of adventures
            </AppText>
            <AppText variant="secondary" color={colors.onHero}>
              {formatDateRange(weekStart, shiftDate(weekStart, DAYS_IN_WEEK - 1))}
            </AppText>
          </Column>
          <Column style={[styles.entries, { backgroundColor: colors.surface }]}>
            {entries.map(({ id, date, adventureId, kind }) => {
              const adventure = findAdventure(adventureId);
              return (
                <Row key={id} gap="sm" accessible>
                  <PictureTile kind={kind} illustrationId={adventure?.illustrationId} size={52} />
                  <View style={styles.entryText}>
                    <AppText variant="caption" color={colors[kind].text}>
                      {formatWeekday(date)}
                    </AppText>
                    <AppText variant="chip">{adventure?.title ?? UNKNOWN_ADVENTURE_TITLE}</AppText>
                  </View>
                </Row>
              );
            })}
          </Column>
          <Row>
            <Logo size={32} />
            <AppText variant="label" color={colors.onHero}>
              Daylark
            </AppText>
          </Row>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  postcard: { padding: SPACE.md, gap: SPACE.sm },
  entries: { padding: SPACE.sm, borderRadius: RADIUS.button },
  entryText: { flex: 1 },
});
