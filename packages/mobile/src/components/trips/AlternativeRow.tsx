// One trip offered in place of a cancelled one.

import { getCountdown } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../context/ClockContext';
import type { StopVisit } from '../../helpers/lineSchedule';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { useTripFormat } from '../../i18n/useTripFormat';
import { LineBadge } from '../common/LineBadge';
import { ListRow } from '../common/ListRow';

interface AlternativeRowProps {
  visit: StopVisit;
  onPress: (tripId: string) => void;
}

export function AlternativeRow({
  visit: { trip, stop, estimatedTime },
  onPress,
}: AlternativeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown, speakCountdown } = useTripFormat();
  const time = useTimeFormat().formatTimeWithOtherDay(estimatedTime);
  const countdown = useClock(now => getCountdown(trip, now, stop));

  return (
    <ListRow
      testID={`alternative-${trip.id}`}
      aria-label={joinTexts(
        [
          t('spokenLine', { code: trip.lineCode }),
          stop.name,
          time,
          speakCountdown(countdown),
        ],
        ', '
      )}
      leading={<LineBadge code={trip.lineCode} size="large" />}
      title={joinTexts([time, formatCountdown(countdown)])}
      subtitle={stop.name}
      onPress={() => onPress(trip.id)}
    />
  );
}
