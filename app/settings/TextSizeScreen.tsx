import type { ReactElement } from 'react';

import { DisplaySample } from '@/components/settings/DisplaySample';
import { TextSizeChooser } from '@/components/settings/TextSizeChooser';
import { StackScreen } from '@/components/ui/StackScreen';

export function TextSizeScreen(): ReactElement {
  return (
    <StackScreen title="Text size">
      <TextSizeChooser />
      <DisplaySample />
    </StackScreen>
  );
}
