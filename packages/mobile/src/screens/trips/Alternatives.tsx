// Up to three trips that can replace a ride.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SkeletonList } from '../../components/common/SkeletonList';
import { Text } from '../../components/common/Text';
import { AlternativeRow } from '../../components/trips/AlternativeRow';
import type { UnavailableRide } from '../../helpers/alternatives';
import { useAlternatives } from '../../hooks/trips/useAlternatives';

interface AlternativesProps {
  ride: UnavailableRide;
  onTripPress: (tripId: string) => void;
}

export function Alternatives({
  ride,
  onTripPress,
}: AlternativesProps): ReactElement {
  const { t } = useTranslation('trips');
  const { visits, isLoading, isConclusive } = useAlternatives(ride);

  return (
    <View>
      <SectionHeader title={t('alternatives.title')} />
      {visits.map(visit => (
        <AlternativeRow
          key={visit.trip.id}
          visit={visit}
          onPress={onTripPress}
        />
      ))}
      {visits.length === 0 &&
        (isLoading ? (
          <SkeletonList rowCount={1} />
        ) : (
          <Text color="secondary">
            {t(isConclusive ? 'alternatives.none' : 'alternatives.loadFailed')}
          </Text>
        ))}
    </View>
  );
}
