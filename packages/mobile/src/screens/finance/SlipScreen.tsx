import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function SlipScreen(): ReactElement {
  return <DetailScreen title="Slip" />;
}
