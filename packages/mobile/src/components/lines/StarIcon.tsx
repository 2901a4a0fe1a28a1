// The star that marks a line as the passenger's own.

import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Icon } from '../common/Icon';

interface StarIconProps {
  isFilled: boolean;
  size?: number;
}

export function StarIcon({ isFilled, size = 22 }: StarIconProps): ReactElement {
  if (!isFilled) return <Icon icon={Star} color="secondary" size={size} />;
  return <Icon icon={Star} color="starOutline" fill="star" size={size} />;
}
