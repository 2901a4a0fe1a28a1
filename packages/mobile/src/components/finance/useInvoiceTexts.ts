// An invoice's display and spoken texts.

import { DAY_MS, formatAmount, type Invoice } from '@vaivem/shared';
import { useTranslation } from 'react-i18next';
import { capitalizeText, joinTexts } from '../../helpers/text';
import { useTimeFormat } from '../../i18n/useTimeFormat';

interface InvoiceTexts {
  /** "January 2027" */
  month: string;
  /** "R$ 689,00" */
  amount: string;
  /** "Due 11 Jan · in 4 days" */
  cardCaption: string;
  /** "R$ 689,00 · due 11 Jan" */
  rowSubtitle: string;
  spokenSummary: string;
}

export function useInvoiceTexts(invoice: Invoice): InvoiceTexts {
  const { t } = useTranslation(['finance', 'common']);
  const { today, formatCalendarDate } = useTimeFormat();
  const { status, dueDate } = invoice;

  function describeDueDay(): string {
    const dayCount = (Date.parse(dueDate) - Date.parse(today)) / DAY_MS;
    if (dayCount === 0) return t('common:days.today');
    if (dayCount === 1) return t('common:days.tomorrow');
    if (dayCount === -1) return t('common:days.yesterday');
    return dayCount > 0
      ? t('due.inDays', { dayCount })
      : t('due.daysAgo', { dayCount: -dayCount });
  }

  const month = capitalizeText(
    formatCalendarDate(invoice.month, t('dateFormats.month'))
  );
  const amount = formatAmount(invoice.amountCents);
  const date = formatCalendarDate(dueDate, t('dateFormats.short'));
  return {
    month,
    amount,
    cardCaption:
      status === 'paid'
        ? t('paymentConfirmed')
        : joinTexts([t(`due.${status}`, { date }), describeDueDay()]),
    rowSubtitle: joinTexts([amount, t('due.inRow', { date })]),
    spokenSummary: t('spokenInvoice', {
      month,
      amount,
      status: t(`status.${status}`),
      date: formatCalendarDate(dueDate, t('dateFormats.spoken')),
    }),
  };
}
