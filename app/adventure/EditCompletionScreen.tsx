import type { ReactElement } from 'react';

import { findAdventure } from '@/catalogue';
import { ReflectionForm } from '@/components/completion/ReflectionForm';
import { UNKNOWN_ADVENTURE_TITLE } from '@/constants/labels';
import type { ScreenProps } from '@/constants/routes';
import type { Reflection } from '@/domain/reflection';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useAppStore } from '@/hooks/useAppStore';

export function EditCompletionScreen({
  navigation,
  route,
}: ScreenProps<'EditCompletion'>): ReactElement {
  const { completion } = route.params;
  const adventure = findAdventure(completion.adventureId);
  const announce = useAnnounce();
  const editCompletion = useAppStore((state) => state.editCompletion);

  async function saveChanges(reflection: Reflection): Promise<void> {
    await editCompletion(completion, reflection);
    announce('Saved');
  }

  return (
    <ReflectionForm
      title={adventure?.title ?? UNKNOWN_ADVENTURE_TITLE}
      kind={completion.kind}
      illustrationId={adventure?.illustrationId}
      initialReflection={completion}
      onSave={saveChanges}
      onSaved={navigation.goBack}
    />
  );
}
