import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { TEXT_SIZE_LABELS } from '@/constants/labels';
import { TEXT_SIZE_SCALES } from '@/constants/typography';
import { TEXT_SIZES } from '@/domain/records';
import { useTheme } from '@/hooks/useTheme';

import { useSetting } from './useSetting';

export function TextSizeChooser(): ReactElement {
  const { textScale } = useTheme();
  const [textSize, setTextSize] = useSetting('textSize');
  const standardScale = textScale / TEXT_SIZE_SCALES[textSize];
  const choices = TEXT_SIZES.map((value) => ({
    value,
    label: TEXT_SIZE_LABELS[value],
    textScale: standardScale * TEXT_SIZE_SCALES[value],
  }));

  return (
    <ChoiceGroup label="Text size" choices={choices} value={textSize} onChange={setTextSize} />
  );
}
