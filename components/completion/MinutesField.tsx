import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_MINUTES, MIN_MINUTES } from '@/domain/records';
import { parseMinutes } from '@/domain/reflection';
import { useAnnounce } from '@/hooks/useAnnounce';

interface Props {
  text: string;
  onChange: (text: string) => void;
  onBlur: () => void;
  isInvalid: boolean;
  submitCount: number;
  /** The value that the buttons start from while `text` is invalid. */
  initialMinutes: number;
}

const STEP_MINUTES = 5;

export function MinutesField({
  text,
  onChange,
  onBlur,
  isInvalid,
  submitCount,
  initialMinutes,
}: Props): ReactElement {
  const announce = useAnnounce();
  const stepCount = (parseMinutes(text) ?? initialMinutes) / STEP_MINUTES;

  function setStepCount(nextStepCount: number): void {
    const minutes = Math.min(MAX_MINUTES, Math.max(MIN_MINUTES, nextStepCount * STEP_MINUTES));
    onChange(String(minutes));
    announce(`${minutes} minutes`);
  }

  return (
    <TextField
      label="Minutes spent"
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={isInvalid ? `Enter a whole number from ${MIN_MINUTES} to ${MAX_MINUTES}.` : undefined}
      submitCount={submitCount}
      variant="button"
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      style={styles.input}
      before={
        <IconButton
          label="Fewer minutes"
          icon="remove"
          onPress={() => setStepCount(Math.ceil(stepCount) - 1)}
        />
      }
      after={
        <IconButton
          label="More minutes"
          icon="add"
          onPress={() => setStepCount(Math.floor(stepCount) + 1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
});
