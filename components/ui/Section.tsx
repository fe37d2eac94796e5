import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Column } from './Layout';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: Props): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="heading" headingLevel={2}>
        {title}
      </AppText>
      {children}
    </Column>
  );
}
