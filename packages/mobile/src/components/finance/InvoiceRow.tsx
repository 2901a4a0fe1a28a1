// One invoice in a list: month, amount, due date and status.

import type { Invoice } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { ListRow } from '../common/ListRow';
import { InvoiceStatusChip } from './InvoiceStatusChip';
import { useInvoiceTexts } from './useInvoiceTexts';

interface InvoiceRowProps {
  invoice: Invoice;
  onPress: (invoice: Invoice) => void;
}

export function InvoiceRow({
  invoice,
  onPress,
}: InvoiceRowProps): ReactElement {
  const texts = useInvoiceTexts(invoice);
  return (
    <ListRow
      aria-label={texts.spokenSummary}
      title={texts.month}
      subtitle={texts.rowSubtitle}
      trailing={<InvoiceStatusChip status={invoice.status} />}
      onPress={() => onPress(invoice)}
    />
  );
}
