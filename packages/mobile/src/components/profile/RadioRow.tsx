// One option of a radio group.

import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../common/ListRow';
import { RadioMark } from './RadioMark';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  isSelected,
  ...rowProps
}: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      titleColor={isSelected ? 'accent' : 'text'}
      leading={<RadioMark isSelected={isSelected} />}
      hasChevron={false}
    />
  );
}
