// What a sample slip says, in either format. Banks print slips in Portuguese.

import { formatAmount, type Invoice } from '@vaivem/shared';
import { toBuffer } from 'bwip-js/node';
import { DateTime } from 'luxon';
import { buildBoletoNumbers } from './boleto';

export type SlipTerms = Pick<Invoice, 'reference' | 'amountCents' | 'dueDate'>;

export interface SlipContent {
  warnings: string[];
  bankName: string;
  typeableLine: string;
  /** Laid out in two columns. */
  fields: { label: string; value: string }[];
  barcodePng: Buffer;
}

export async function buildSlipContent({
  reference,
  amountCents,
  dueDate,
}: SlipTerms): Promise<SlipContent> {
  const { barcode, typeableLine } = buildBoletoNumbers(amountCents, dueDate);
  return {
    warnings: ['SAMPLE SLIP. DO NOT PAY.', 'BOLETO DE EXEMPLO. NÃO PAGUE.'],
    bankName: 'Banco Exemplo | 000-0',
    typeableLine,
    fields: [
      { label: 'Beneficiário', value: 'Viação Exemplo' },
      {
        label: 'Vencimento',
        value: DateTime.fromISO(dueDate).toFormat('dd/MM/yyyy'),
      },
      { label: 'Número do documento', value: reference },
      { label: 'Valor do documento', value: formatAmount(amountCents) },
      { label: 'Descrição', value: 'Mensalidade' },
      { label: 'Local de pagamento', value: 'Não pagável' },
    ],
    barcodePng: await toBuffer({
      bcid: 'interleaved2of5',
      text: barcode,
      height: 13,
      scale: 3,
    }),
  };
}
