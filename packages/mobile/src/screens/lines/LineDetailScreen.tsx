import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function LineDetailScreen(): ReactElement {
  return <DetailScreen title="LineDetail" />;
}
