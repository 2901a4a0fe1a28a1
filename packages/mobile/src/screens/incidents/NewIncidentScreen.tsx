import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function NewIncidentScreen(): ReactElement {
  return <DetailScreen title="NewIncident" />;
}
