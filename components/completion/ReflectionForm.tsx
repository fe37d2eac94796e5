import { yupResolver } from '@hookform/resolvers/yup';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { PictureTile } from '@/components/illustrations/PictureTile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { MediaRow } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Kind } from '@/domain/adventure';
import {
  type Reflection,
  reflectionFormSchema,
  type ReflectionFormValues,
  toReflection,
} from '@/domain/reflection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { ReflectionFields } from './ReflectionFields';

interface Props {
  title: string;
  kind: Kind;
  illustrationId: string | undefined;
  initialReflection: Reflection;
  /** Rejects if the write fails; the form then stays open. */
  onSave: (reflection: Reflection) => Promise<void>;
  /** Called once the reflection is stored, to leave the screen. */
  onSaved: () => void;
}

/** The screen that both records and edits a completion. */
export function ReflectionForm({
  title,
  kind,
  illustrationId,
  initialReflection,
  onSave,
  onSaved,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const saving = useAsyncAction();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { minutes, mood, enjoyed, note } = initialReflection;
  const { control, formState, handleSubmit } = useForm<ReflectionFormValues>({
    resolver: yupResolver(reflectionFormSchema),
    defaultValues: { mood, enjoyed, note, minutesText: String(minutes) },
    mode: 'onTouched',
  });

  usePreventRemove(Boolean(formState.dirtyFields.note) && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Leaving waits for the render in which the guard above is off.
  const leaveScreen = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  const submitForm = handleSubmit((values) =>
    saving.run(async () => {
      await onSave(toReflection(values));
      setIsSaved(true);
    }),
  );

  function discardNote(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const footer = (
    <Button
      label={saving.hasFailed ? 'Try again' : 'Save'}
      icon="checkmark"
      isBusy={saving.isPending}
      onPress={() => submitForm()}
    />
  );

  return (
    <StackScreen footer={footer}>
      <MediaRow leading={<PictureTile kind={kind} illustrationId={illustrationId} />}>
        <AppText variant="secondary">{title}</AppText>
        <AppText variant="title" headingLevel={1}>
          How did it feel?
        </AppText>
      </MediaRow>
      <ReflectionFields control={control} initialMinutes={minutes} />
      {saving.hasFailed && (
        <Notice
          tone="error"
          title="That was not saved"
          message="What you entered is still here. Check that your phone has free space, then try again."
        />
      )}
      {blockedAction && (
        <Dialog
          title="Leave without saving?"
          message="What you typed in your note will not be kept."
          cancelLabel="Keep writing"
          onCancel={() => setBlockedAction(null)}
        >
          <Button label="Leave" variant="danger" onPress={() => discardNote(blockedAction)} />
        </Dialog>
      )}
    </StackScreen>
  );
}
