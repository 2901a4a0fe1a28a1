// Says how many stops follow, and which trip their times belong to.

import type { Trip } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';

interface StopListHeaderProps {
  stopCount: number;
  trip: Trip | undefined;
  hasOwnStop: boolean;
}

export function StopListHeader({
  stopCount,
  trip,
  hasOwnStop,
}: StopListHeaderProps): ReactElement {
  const { t } = useTranslation('lines');
  const { formatTime } = useTimeFormat();
  const timeSource = trip
    ? t('timesForTrip', { time: formatTime(trip.estimatedDeparture) })
    : t('offsets');

  return (
    <View>
      <SectionHeader
        title={joinTexts([t('stopCount', { count: stopCount }), timeSource])}
      />
      {!hasOwnStop && <Text variant="secondary">{t('chooseStopHint')}</Text>}
    </View>
  );
}
