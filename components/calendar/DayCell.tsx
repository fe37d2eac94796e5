import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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

  return (
    <Touchable
      label={`${describeDay({ date, today, kind, isLocked })}${isSelected ? ', selected' : ''}`}
      isDisabled={isFuture}
      isRepeatable={!isLocked}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        // A border in the card's colour makes the gap, so that the whole column can be tapped.
        { width, minWidth: width, borderColor: colors.surface },
        isLocked && { backgroundColor: colors.surfaceLocked },
        kind && { backgroundColor: colors[kind].surface },
        date === today && { borderColor: colors.primary, borderStyle: 'dashed' },
        isSelected && { borderColor: colors.primary, borderStyle: 'solid' },
      ]}
    >
      <AppText
        variant="label"
        color={isLocked || isFuture ? colors.textSecondary : colors.text}
        maxScale={width / 34}
      >
        {Number(date.slice(-2))}
      </AppText>
      {kind && <Icon name="checkmark-sharp" color={colors.text} size={18} isFixedSize />}
      {isLocked && <Icon name="lock-closed" color={colors.textSecondary} size={15} isFixedSize />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: 52,
    alignItems: 'center',
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: RADIUS.tile + 2,
  },
});
