import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { type DocumentId, DOCUMENTS } from '@/constants/documents';
import { useTheme } from '@/hooks/useTheme';

export function DocumentSections({ documentId }: { documentId: DocumentId }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <Column gap="md">
        {DOCUMENTS[documentId].sections.map(({ heading, body }) => (
          <Column key={heading} gap="xxs">
            <AppText variant="heading" headingLevel={2}>
              {heading}
            </AppText>
            <AppText color={colors.textSecondary}>{body}</AppText>
          </Column>
        ))}
      </Column>
    </Card>
  );
}
