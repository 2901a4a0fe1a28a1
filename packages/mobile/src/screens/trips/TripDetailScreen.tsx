import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function TripDetailScreen(): ReactElement {
  return <DetailScreen title="TripDetail" />;
}
