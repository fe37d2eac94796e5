import type { ReactElement } from 'react';

import { DocumentSections } from '@/components/settings/DocumentSections';
import { StackScreen } from '@/components/ui/StackScreen';
import { DOCUMENTS } from '@/constants/documents';
import type { ScreenProps } from '@/constants/routes';

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { documentId } = route.params;
  return (
    <StackScreen title={DOCUMENTS[documentId].title}>
      <DocumentSections documentId={documentId} />
    </StackScreen>
  );
}
