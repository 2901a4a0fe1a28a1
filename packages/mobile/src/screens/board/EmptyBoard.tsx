// What the terminal panel says when it has no rows.

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { useBoardControls } from '../../hooks/board/useBoardControls';
import type { Departures } from '../../hooks/board/useDepartures';
import { useFavoriteLineIds } from '../../hooks/lines/useFavorites';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';

interface EmptyBoardProps {
  departures: Departures;
}

export function EmptyBoard({
  departures: { board, nextDeparture, isConclusive },
}: EmptyBoardProps): ReactElement {
  const { t } = useTranslation('board');
  const { formatTimeWithOtherDay } = useTimeFormat();
  const [{ filter }, setControls] = useBoardControls();
  const favoriteLineIds = useFavoriteLineIds();

  if (!isConclusive) return <ResourcePlaceholder resource={board} />;
  if (filter === 'favorites' && favoriteLineIds.size === 0) {
    return (
      <EmptyState
        icon={Star}
        title={t('noFavorites.title')}
        action={{
          label: t('noFavorites.action'),
          onPress: () => setControls({ filter: 'all' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarClock}
      title={t('empty')}
      message={
        nextDeparture &&
        t('nextDeparture', {
          time: formatTimeWithOtherDay(nextDeparture.estimatedDeparture),
          code: nextDeparture.lineCode,
        })
      }
    />
  );
}
