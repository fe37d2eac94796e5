import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { TEXT_SIZE_LABELS } from '@/constants/labels';
import { calculateTextScale } from '@/constants/typography';
import { TEXT_SIZES } from '@/domain/records';
import { useTheme } from '@/hooks/useTheme';

import { useSetting } from './useSetting';

export function TextSizeChooser(): ReactElement {
  const { fontScale } = useTheme();
  const [textSize, setTextSize] = useSetting('textSize');

  const choices = TEXT_SIZES.map((value) => ({
    value,
    label: TEXT_SIZE_LABELS[value],
    textScale: calculateTextScale(value, fontScale),
  }));

  return (
    <ChoiceGroup label="Text size" choices={choices} value={textSize} onChange={setTextSize} />
  );
}
