import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function StopMapScreen(): ReactElement {
  return <DetailScreen title="StopMap" />;
}
