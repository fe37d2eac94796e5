import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Row } from './Layout';

interface Props {
  stepCount: number;
  filledCount: number;
}

/** Decorative: the text beside it names the step. */
export function StepProgress({ stepCount, filledCount }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors.primary },
            index >= filledCount && styles.empty,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 10, borderRadius: RADIUS.pill },
  empty: { opacity: 0.18 },
});
