// Applies live invoice changes, and announces a confirmed payment.

import { formatAmount } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common/Toast';
import { useSession } from '../../context/AppContext';
import { applyInvoiceUpdate } from '../../services/invoices';
import { useServerEvent } from '../common/useServerEvent';

export function useInvoiceSync(): void {
  const { t } = useTranslation('finance');
  const { cache } = useSession();

  useServerEvent(event => {
    if (event.type !== 'invoice.updated') return;
    const { isNewlyPaid } = applyInvoiceUpdate(cache, event.data);
    if (!isNewlyPaid) return;

    const amount = formatAmount(event.data.amountCents);
    showToast({ message: t('toasts.paid', { amount }) });
  });
}
