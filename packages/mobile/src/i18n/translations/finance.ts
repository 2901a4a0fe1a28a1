// Texts of Finance, Invoice detail and the slip.

import { defineTranslations } from '../defineTranslations';

export const finance = defineTranslations(
  {
    title: 'Finance',
    // dayjs templates.
    dateFormats: {
      month: 'MMMM YYYY',
      short: 'D\u00a0MMM',
      withYear: 'D MMM YYYY',
      spoken: 'D MMMM YYYY',
    },
    status: { open: 'Open', overdue: 'Overdue', paid: 'Paid' },
    due: {
      open: 'Due {{date}}',
      overdue: 'Was due {{date}}',
      inRow: 'due {{date}}',
      inDays: 'in {{dayCount}} days',
      daysAgo: '{{dayCount}} days ago',
    },
    paymentConfirmed: 'Payment confirmed by the operator',
    spokenInvoice: '{{month}}, {{status}}, {{amount}}, due {{date}}',
    confirmationNote: 'An invoice shows as paid once the operator confirms it.',
    sections: { unpaid: 'Also to pay', paid: 'Paid invoices' },
    actions: {
      copyCode: 'Copy instant-transfer code',
      openSlip: 'Open duplicate slip',
    },
    toasts: {
      copied: "Code copied. Paste it in your bank's app.",
      copyFailed: "We couldn't copy the code. Try again.",
      paid: 'Your payment of {{amount}} is confirmed.',
    },
    empty: {
      title: 'No invoices yet',
      message:
        'Monthly fees that the operator issues to your e-mail address will appear here.',
    },
    allPaid: {
      title: "You're all paid up",
      message: 'Your next invoice will appear here.',
    },
    detail: {
      title: 'Invoice',
      overdueNotice:
        'You can still pay this invoice. If your bank refuses it, ask the operator to reissue it.',
      facts: 'Details',
      issuer: 'Issued by',
      reference: 'Reference',
      dueDate: 'Due date',
      confirmedOn: 'Confirmed on',
    },
    steps: {
      title: 'How to pay with Pix',
      copy: 'Copy the code.',
      paste: "In your bank's app, choose Pix Copia e Cola and paste it.",
      confirm: 'Check the recipient and the amount, then confirm.',
    },
    slip: {
      title: 'Duplicate slip',
      spokenDocument: 'Payment slip for {{month}}',
      loading: 'Opening your slip…',
      failed: {
        title: "We couldn't open the slip",
        message:
          'Check your connection and try again, or pay with the instant-transfer code.',
      },
      paid: {
        title: 'This invoice is paid',
        message: "You don't need its slip any more.",
      },
    },
  },
  {
    title: 'Financeiro',
    dateFormats: {
      month: 'MMMM [de] YYYY',
      short: 'D\u00a0MMM',
      withYear: 'DD/MM/YYYY',
      spoken: 'D [de] MMMM [de] YYYY',
    },
    status: { open: 'Em aberto', overdue: 'Vencida', paid: 'Paga' },
    due: {
      open: 'Vence em {{date}}',
      overdue: 'Venceu em {{date}}',
      inRow: 'venc. {{date}}',
      inDays: 'faltam {{dayCount}} dias',
      daysAgo: 'há {{dayCount}} dias',
    },
    paymentConfirmed: 'Pagamento confirmado pela operadora',
    spokenInvoice: '{{month}}, {{status}}, {{amount}}, vencimento em {{date}}',
    confirmationNote:
      'A fatura aparece como paga quando a operadora confirma o pagamento.',
    sections: { unpaid: 'Outras a pagar', paid: 'Faturas pagas' },
    actions: {
      copyCode: 'Copiar código Pix',
      openSlip: 'Abrir 2ª via do boleto',
    },
    toasts: {
      copied: 'Código copiado. Cole no app do seu banco.',
      copyFailed: 'Não foi possível copiar o código. Tente de novo.',
      paid: 'Seu pagamento de {{amount}} foi confirmado.',
    },
    empty: {
      title: 'Nenhuma fatura ainda',
      message:
        'Suas mensalidades aparecem aqui quando a operadora as emitir para o seu e-mail.',
    },
    allPaid: {
      title: 'Tudo em dia',
      message: 'Sua próxima fatura vai aparecer aqui.',
    },
    detail: {
      title: 'Fatura',
      overdueNotice:
        'Você ainda pode pagar esta fatura. Se o banco recusar o código ou o boleto, peça um novo à operadora.',
      facts: 'Detalhes',
      issuer: 'Emitida por',
      reference: 'Referência',
      dueDate: 'Vencimento',
      confirmedOn: 'Confirmada em',
    },
    steps: {
      title: 'Como pagar com Pix',
      copy: 'Copie o código.',
      paste: 'No app do seu banco, escolha Pix Copia e Cola e cole o código.',
      confirm: 'Confira o recebedor e o valor antes de confirmar.',
    },
    slip: {
      title: '2ª via do boleto',
      spokenDocument: 'Boleto de {{month}}',
      loading: 'Abrindo seu boleto…',
      failed: {
        title: 'Não foi possível abrir o boleto',
        message:
          'Verifique sua conexão e tente de novo, ou pague com o código Pix.',
      },
      paid: {
        title: 'Esta fatura está paga',
        message: 'Você não precisa mais deste boleto.',
      },
    },
  }
);
