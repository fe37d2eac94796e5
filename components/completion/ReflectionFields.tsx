import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { MOOD_PICTURES } from '@/components/illustrations/pictures';
import { type Choice, ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { MOOD_LABELS } from '@/constants/labels';
import { countCharacters, MAX_NOTE_LENGTH, MOODS } from '@/domain/records';
import type { ReflectionFormValues } from '@/domain/reflection';

import { MinutesField } from './MinutesField';

interface Props {
  control: Control<ReflectionFormValues>;
  initialMinutes: number;
}

const MOOD_CHOICES = MOODS.map((value) => ({
  value,
  label: MOOD_LABELS[value],
  picture: MOOD_PICTURES[value],
}));

const ENJOYMENT_CHOICES: Choice<boolean>[] = [
  { value: true, label: 'Yes', icon: 'thumbs-up' },
  { value: false, label: 'Not really', icon: 'thumbs-down-outline' },
];

function NoteField({ control }: Pick<Props, 'control'>): ReactElement {
  const { field, formState } = useController({ control, name: 'note' });
  const characterCount = countCharacters(field.value);
  return (
    <TextField
      label="A note, if you like"
      hint={`${characterCount} of ${MAX_NOTE_LENGTH}`}
      error={
        characterCount > MAX_NOTE_LENGTH
          ? `Please shorten your note to ${MAX_NOTE_LENGTH} characters to save it.`
          : undefined
      }
      submitCount={formState.submitCount}
      multiline
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}

export function ReflectionFields({ control, initialMinutes }: Props): ReactElement {
  const mood = useController({ control, name: 'mood' }).field;
  const enjoyed = useController({ control, name: 'enjoyed' }).field;
  const minutes = useController({ control, name: 'minutesText' });

  return (
    <>
      <ChoiceGroup
        label="How did it feel?"
        choices={MOOD_CHOICES}
        value={mood.value}
        onChange={mood.onChange}
        minColumnWidth={64}
        columnCounts={[5, 3, 2]}
      />
      <Section title="Did you enjoy it?">
        <ChoiceGroup
          label="Did you enjoy it?"
          choices={ENJOYMENT_CHOICES}
          value={enjoyed.value}
          onChange={enjoyed.onChange}
          minColumnWidth={144}
        />
      </Section>
      <MinutesField
        text={minutes.field.value}
        onChange={minutes.field.onChange}
        onBlur={minutes.field.onBlur}
        isInvalid={minutes.fieldState.invalid}
        submitCount={minutes.formState.submitCount}
        initialMinutes={initialMinutes}
      />
      <NoteField control={control} />
    </>
  );
}
