// Copies an invoice's Pix code unchanged. It needs no connection and tells the
// server nothing.

import type { Invoice } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common/Toast';
import { useCapabilities } from '../../context/AppContext';

export function useCopyPixCode(): (invoice: Invoice) => void {
  const { t } = useTranslation('finance');
  const { clipboard } = useCapabilities();

  return function copyPixCode({ pixCode }) {
    clipboard.writeText(pixCode).then(
      () => showToast({ message: t('toasts.copied') }),
      () => showToast({ message: t('toasts.copyFailed') })
    );
  };
}
