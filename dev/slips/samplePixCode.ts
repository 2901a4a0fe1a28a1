// Pix codes that are valid but unpayable: nobody can register a key at
// example.com.

import { generatePixPayload } from '@brazilian-utils/brazilian-utils';

export function createSamplePixCode(amountCents: number): string {
  const pixCode = generatePixPayload({
    key: 'cobranca@example.com',
    merchantName: 'Viação Exemplo',
    merchantCity: 'São Paulo',
    amount: amountCents / 100,
  });
  if (!pixCode) throw new Error(`Invalid amountCents: ${amountCents}.`);
  return pixCode;
}
