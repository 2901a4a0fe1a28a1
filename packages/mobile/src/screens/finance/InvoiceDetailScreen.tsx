import type { ReactElement } from 'react';
import { DetailScreen } from '../common/DetailScreen';

export function InvoiceDetailScreen(): ReactElement {
  return <DetailScreen title="InvoiceDetail" />;
}
