// The circle that shows whether an option is chosen.

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '../common/Icon';

interface RadioMarkProps {
  isSelected: boolean;
}

export function RadioMark({ isSelected }: RadioMarkProps): ReactElement {
  return isSelected ? (
    <Icon icon={CircleCheck} color="accent" size={24} />
  ) : (
    <Icon icon={Circle} color="controlBorder" size={24} />
  );
}
