import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function FinanceScreen(): ReactElement {
  return <DetailScreen title="Finance" />;
}
