import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MediaRow } from '@/components/ui/Layout';
import type { KindColors } from '@/constants/palettes';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Adventure } from '@/domain/adventure';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { useTheme } from '@/hooks/useTheme';

interface StepProps {
  stepNumber: number;
  text: string;
  tint: KindColors;
  isSpoken: boolean;
}

function Step({ stepNumber, text, tint, isSpoken }: StepProps): ReactElement {
  const { colors, textScale } = useTheme();
  const ref = useScrollIntoView(isSpoken);
  const size = 36 * textScale;
  const numberBadge = (
    <View
      style={[
        styles.number,
        { width: size, height: size, backgroundColor: isSpoken ? tint.text : tint.surface },
      ]}
    >
      <AppText variant="chip" color={isSpoken ? colors.surface : tint.text}>
        {stepNumber}
      </AppText>
    </View>
  );

  return (
    <View
      ref={ref}
      accessible
      role="listitem"
      aria-label={`Step ${stepNumber}${isSpoken ? ', being read' : ''}. ${text}`}
      style={[styles.step, isSpoken && { borderColor: tint.fill, backgroundColor: tint.surface }]}
    >
      <MediaRow isTopAligned leading={numberBadge}>
        <AppText style={styles.text}>{text}</AppText>
      </MediaRow>
    </View>
  );
}

interface Props {
  adventure: Adventure;
  spokenStepIndex: number | null;
}

export function StepList({ adventure, spokenStepIndex }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View collapsable={false} role="list" style={styles.list}>
      {adventure.steps.map((text, index) => (
        <Step
          key={text}
          stepNumber={index + 1}
          text={text}
          tint={colors[adventure.kind]}
          isSpoken={index === spokenStepIndex}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACE.xs },
  step: { padding: 6, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.chip },
  number: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  text: { paddingTop: 3 },
});
