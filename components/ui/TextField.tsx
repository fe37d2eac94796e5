import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACE, TARGET_SIZE } from '@/constants/theme';
import { calculateTextMetrics, type TextVariant } from '@/constants/typography';
import { useAnnounce } from '@/hooks/useAnnounce';
import { ScrollIntoViewContext } from '@/hooks/useScrollIntoView';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers alone. */
  isLabelHidden?: boolean;
  /** Short text opposite the label. */
  hint?: string;
  error?: string;
  /** `error` is announced and scrolled to again whenever this changes. */
  submitCount?: number;
  icon?: IconName;
  variant?: TextVariant;
  /** A control inside the frame, after the text. */
  accessory?: ReactNode;
  /** Controls outside the frame. */
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A multiline field leaves room for this word, so that its size is constant during typing. */
const LONG_WORD = 'granddaughter';

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  submitCount,
  icon,
  variant = 'body',
  accessory,
  before,
  after,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, contentWidth, isDark, textScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const containerRef = useRef<View>(null);
  const announce = useAnnounce();

  useEffect(() => {
    if (!error) return;
    announce(error);
    scrollIntoView?.(containerRef.current);
  }, [announce, error, scrollIntoView, submitCount]);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView?.(containerRef.current),
    );
    return () => subscription.remove();
  }, [isFocused, scrollIntoView]);

  const { lineHeight, ...font } = calculateTextMetrics({
    variant,
    textScale,
    text: inputProps.multiline ? LONG_WORD : '',
    availableWidth: contentWidth - 2 * SPACE.md,
  });
  const restingBorderColor = isFocused ? colors.primary : colors.controlBorder;
  const frameColors = {
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : restingBorderColor,
  };

  return (
    <View ref={containerRef} style={styles.container}>
      {!isLabelHidden && (
        <Row style={styles.labelRow}>
          <AppText variant="heading">{label}</AppText>
          {hint && (
            <AppText variant="secondary" color={error && colors.danger}>
              {hint}
            </AppText>
          )}
        </Row>
      )}
      <Row>
        {before}
        <View style={[styles.frame, frameColors]}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} color={colors.textSecondary} />
            </View>
          )}
          <TextInput
            {...inputProps}
            aria-label={label}
            aria-invalid={Boolean(error)}
            // iOS and Android ignore `aria-invalid`.
            accessibilityHint={error}
            allowFontScaling={false}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              font,
              { color: colors.text },
              inputProps.multiline && [
                styles.multiline,
                { lineHeight, minHeight: 3 * lineHeight + 2 * SPACE.sm },
              ],
              style,
            ]}
          />
          {accessory}
        </View>
        {after}
      </Row>
      {error && (
        <AppText variant="secondary" color={colors.danger}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  labelRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.chip,
  },
  icon: { paddingLeft: SPACE.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.chip - 4,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { paddingVertical: SPACE.sm, textAlignVertical: 'top' },
});
