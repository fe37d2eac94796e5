import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { MediaRow } from './Layout';
import { Touchable } from './Touchable';

/** A card of rows with dividers between them. */
export function List({ children }: { children: ReactNode }): ReactElement {
  const { borderWidth, cardStyle, colors } = useTheme();
  return (
    <View style={[styles.list, cardStyle]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={{ height: borderWidth, backgroundColor: colors.divider }} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface RowContent {
  icon: IconName;
  title: string;
  detail?: string;
  isDestructive?: boolean;
}

function RowBody({
  icon,
  title,
  detail,
  isDestructive,
  trailing,
}: RowContent & { trailing: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const iconTile = (
    <View style={[styles.iconTile, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name={icon} color={isDestructive ? colors.danger : colors.primary} isFixedSize />
    </View>
  );
  return (
    <MediaRow leading={iconTile} trailing={trailing}>
      <AppText variant="heading" color={isDestructive ? colors.danger : colors.text}>
        {title}
      </AppText>
      {detail && <AppText variant="secondary">{detail}</AppText>}
    </MediaRow>
  );
}

interface ListRowProps extends RowContent {
  onPress: () => unknown;
  isBusy?: boolean;
}

export function ListRow({ onPress, isBusy, ...content }: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const label = [content.title, content.detail].filter(Boolean).join(', ');
  return (
    <Touchable
      label={label}
      onPress={onPress}
      aria-busy={isBusy}
      isDisabled={isBusy}
      style={styles.row}
    >
      <RowBody
        {...content}
        trailing={<Icon name="chevron-forward" color={colors.textSecondary} size={22} />}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, which makes a far larger target than the system's. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const toggle = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        {
          backgroundColor: isOn ? colors.primary : colors.surfaceMuted,
          borderColor: isOn ? colors.primary : colors.controlBorder,
        },
      ]}
    >
      <View
        style={[styles.thumb, { backgroundColor: isOn ? colors.surface : colors.controlBorder }]}
      >
        {isOn && <Icon name="checkmark-sharp" color={colors.primary} size={18} isFixedSize />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={content.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowBody {...content} trailing={toggle} />
    </Touchable>
  );
}

/** Other content inside a `List`, with a row's padding. */
export function ListBlock({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.row, styles.block]}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { borderRadius: RADIUS.row },
  row: { minHeight: 68, justifyContent: 'center', padding: SPACE.sm },
  block: { gap: SPACE.xs },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  track: { width: 60, padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
