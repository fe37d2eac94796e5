import type { ReactElement } from 'react';
import { Image, type ImageSourcePropType } from 'react-native';

interface Props {
  source: ImageSourcePropType;
  /** At most 104 for an emoji picture, whose file is 256 px. */
  size: number;
}

export function Picture({ source, size }: Props): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={source}
      style={{ width: size, height: size }}
    />
  );
}
