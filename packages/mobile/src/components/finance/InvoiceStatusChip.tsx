// Open, Overdue or Paid.

import type { InvoiceStatus } from '@vaivem/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/tokens';
import { Chip } from '../common/Chip';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  open: 'warning',
  overdue: 'bad',
  paid: 'good',
};

interface InvoiceStatusChipProps {
  status: InvoiceStatus;
}

export function InvoiceStatusChip({
  status,
}: InvoiceStatusChipProps): ReactElement {
  const { t } = useTranslation('finance');
  return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
