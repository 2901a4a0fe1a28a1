import type { ReactElement } from 'react';
import { TabScreen } from '../common/TabScreen';

export function BoardScreen(): ReactElement {
  return <TabScreen title="Board" />;
}
