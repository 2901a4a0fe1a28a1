import type { ReactElement } from 'react';
import { TabScreen } from '../common/TabScreen';

export function IncidentsScreen(): ReactElement {
  return <TabScreen title="Incidents" />;
}
