import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color: string;
  size?: number;
  /** Keeps `size` at every text scale. */
  isFixedSize?: boolean;
}

/** A decorative icon that grows with the text. */
export function Icon({ name, color, size = 24, isFixedSize }: Props): ReactElement {
  const { iconScale } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      color={color}
      size={isFixedSize ? size : Math.round(size * iconScale)}
    />
  );
}
