// The star button of one line, connected to the passenger's favourites.

import type { ReactElement } from 'react';
import { StarButton } from '../../components/lines/StarButton';
import { useFavoriteLineIds } from '../../hooks/lines/useFavorites';
import { useLineById } from '../../hooks/lines/useLines';
import { useStarChange } from './useStarChange';

interface LineStarProps {
  lineId: string;
}

export function LineStar({ lineId }: LineStarProps): ReactElement | null {
  const line = useLineById().get(lineId);
  const isStarred = useFavoriteLineIds().has(lineId);
  const changeStar = useStarChange();
  if (!line) return null;
  return (
    <StarButton
      lineCode={line.code}
      isStarred={isStarred}
      onChange={value => changeStar(line, value)}
    />
  );
}
