import type { ReactElement } from 'react';

import logo from '@/assets/logo.png';

import { Picture } from './Picture';

export function Logo({ size }: { size: number }): ReactElement {
  return <Picture source={logo} size={size} />;
}
