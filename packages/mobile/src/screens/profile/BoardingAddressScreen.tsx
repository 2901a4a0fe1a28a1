import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function BoardingAddressScreen(): ReactElement {
  return <DetailScreen title="BoardingAddress" />;
}
