import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function IncidentDetailScreen(): ReactElement {
  return <DetailScreen title="IncidentDetail" />;
}
