import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function SecurityScreen(): ReactElement {
  return <DetailScreen title="Security" />;
}
