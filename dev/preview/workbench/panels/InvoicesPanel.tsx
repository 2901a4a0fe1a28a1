// The newest invoices, with a control to confirm or reverse each payment.

import { formatAmount, type StaffInvoice } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAFF_API_PATH } from '../../../workbenchContract';
import { describeError, useServerData, useStaffWrite } from '../api';
import { Card, Chip, FieldError, Text } from '../appKit';
import { ActionButton } from '../controls/ActionButton';
import { QueryStatus } from '../controls/QueryStatus';
import { formatLabel } from '../labels';
import { layout } from '../layout';

const STATUS_TONES = { open: 'warning', overdue: 'bad', paid: 'good' } as const;

export function InvoicesPanel(): ReactElement {
  const invoices = useServerData<{ items: StaffInvoice[] }>(
    `${STAFF_API_PATH}/invoices`
  );
  const write = useStaffWrite();

  function togglePayment({ reference, status }: StaffInvoice): void {
    write.mutate({
      method: 'PATCH',
      url: `/invoices/${encodeURIComponent(reference)}`,
      data: { status: status === 'paid' ? 'open' : 'paid' },
    });
  }

  return (
    <>
      <QueryStatus query={invoices} />
      <FieldError message={describeError(write.error)} />
      {invoices.data?.items.map(invoice => (
        <Card key={invoice.id} style={layout.row}>
          <View style={layout.fill}>
            <View style={layout.row}>
              <Text variant="row">{formatAmount(invoice.amountCents)}</Text>
              <Chip
                label={formatLabel(invoice.status)}
                tone={STATUS_TONES[invoice.status]}
              />
            </View>
            <Text variant="secondary">
              {invoice.email ?? 'Deleted account'} · due {invoice.dueDate}
            </Text>
          </View>
          <ActionButton
            label={invoice.status === 'paid' ? 'Reopen' : 'Mark paid'}
            tone={invoice.status === 'paid' ? 'neutral' : 'accent'}
            onPress={() => togglePayment(invoice)}
          />
        </Card>
      ))}
    </>
  );
}
