import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import type { Kind } from '@/domain/adventure';
import type { DateKey } from '@/domain/dates';
import { useTheme } from '@/hooks/useTheme';

import { describeDay } from './describeDay';

interface Props {
  date: DateKey;
  today: DateKey;
  /** The kind of the day's first completion; undefined for a locked day too. */
  kind: Kind | undefined;
  isLocked: boolean;
  isSelected: boolean;
  width: number;
  onPress: (date: DateKey) => void;
}

export function DayCell({
  date,
  today,
  kind,
  isLocked,
  isSelected,
  width,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isFuture = date > today && !kind;
  const plainColor = isLocked || isFuture ? colors.textSecondary : colors.text;
  const color = kind ? colors[kind].text : plainColor;

  return (
    <Touchable
      label={`${describeDay({ date, today, kind, isLocked })}${isSelected ? ', selected' : ''}`}
      isDisabled={isFuture}
      isRepeatable={!isLocked}
      onPress={() => onPress(date)}
      style={[styles.cell, { width, minWidth: width }]}
    >
      <View
        style={[
          styles.face,
          isLocked && { backgroundColor: colors.surfaceLocked },
          kind && { backgroundColor: colors[kind].surface },
          date === today && { borderColor: colors.primary, borderStyle: 'dashed' },
          isSelected && { borderColor: colors.primary, borderStyle: 'solid' },
        ]}
      >
        <AppText
          variant={isLocked || isFuture ? 'secondary' : 'label'}
          color={color}
          maxScale={width / 34}
        >
          {Number(date.slice(-2))}
        </AppText>
        <View style={styles.mark}>
          {(kind || isLocked) && (
            <Icon
              name={isLocked ? 'lock-closed' : 'checkmark-sharp'}
              color={color}
              size={isLocked ? 15 : 18}
              isFixedSize
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 1.5 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.tile,
  },
  mark: { height: 20 },
});
