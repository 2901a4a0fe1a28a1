import type { ReactElement } from 'react';
import { TabScreen } from '../common/TabScreen';

export function LinesScreen(): ReactElement {
  return <TabScreen title="Lines" />;
}
