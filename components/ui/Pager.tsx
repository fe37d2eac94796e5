import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, TARGET_SIZE } from '@/constants/theme';
import { useAnnounceChange } from '@/hooks/useAnnounce';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface Props {
  value: string;
  previousLabel: string;
  nextLabel: string;
  /** `null` disables the button. */
  onPrevious: (() => unknown) | null;
  onNext: (() => unknown) | null;
}

/** Beyond this, a date range needs three lines between the arrows of a small phone. */
const MAX_TEXT_SCALE = 1.6;

/** A value between two arrows: a month, a week or an hour. */
export function Pager({
  value,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}: Props): ReactElement {
  const { contentWidth } = useTheme();
  useAnnounceChange(value);

  return (
    <Row>
      <IconButton
        label={previousLabel}
        icon="chevron-back"
        onPress={() => onPrevious?.()}
        isDisabled={!onPrevious}
      />
      <AppText
        variant="heading"
        isCentered
        maxScale={MAX_TEXT_SCALE}
        availableWidth={contentWidth - 2 * (TARGET_SIZE.chip + SPACE.lg)}
        style={styles.value}
      >
        {/* Some locales join "9:00" and "AM" with a no-break space, which would not wrap. */}
        {value.replace(/[\u00a0\u202f]/g, ' ')}
      </AppText>
      <IconButton
        label={nextLabel}
        icon="chevron-forward"
        onPress={() => onNext?.()}
        isDisabled={!onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
