import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSamplePixCode } from '../../../../../../dev/slips/samplePixCode';
import { computePixChecksum, findPixCodeProblem } from '../pixCode';

// From the Banco Central do Brasil's API description. It has no key or amount.
const RECURRING_PAYMENT_CODE =
  '00020126180014br.gov.bcb.pix5204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***80800014br.gov.bcb.pix2558pix.example.com/qr/v2/rec/2353c790eefb11eaadc10242ac120002630462C9';
const DYNAMIC_CODE_PREFIX =
  '00020101021226480014br.gov.bcb.pix2526pix.example.com/qr/v2/1234';
const VALID_CODE = createSamplePixCode(68900);

function appendChecksum(fields: string) {
  return `${fields}6304${computePixChecksum(`${fields}6304`)}`;
}

test('the checksum of "123456789" is the CRC-16/CCITT-FALSE check value', () => {
  expect(computePixChecksum('123456789')).toBe('29B1');
});

test('accepts a code without an amount and with unknown fields', () => {
  expect(findPixCodeProblem(RECURRING_PAYMENT_CODE, 68900)).toBeNull();
});

test('accepts a lower-case checksum', () => {
  const pixCode = RECURRING_PAYMENT_CODE.replace(/62C9$/, '62c9');
  expect(findPixCodeProblem(pixCode, 68900)).toBeNull();
});

test("accepts an independent generator's code for any amount", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2 ** 31 - 1 }), amountCents => {
      const pixCode = createSamplePixCode(amountCents);
      expect(findPixCodeProblem(pixCode, amountCents)).toBeNull();
    }),
    { seed: 1, numRuns: 500 }
  );
});

test.each(['5403689', '5404689.', '5405689.0', '54070689.00'])(
  'reads the amount field %s as 68900 cents',
  amountField => {
    const pixCode = appendChecksum(DYNAMIC_CODE_PREFIX + amountField);
    expect(findPixCodeProblem(pixCode, 68900)).toBeNull();
  }
);

test('names both amounts when they differ', () => {
  expect(findPixCodeProblem(createSamplePixCode(102410), 102409)).toBe(
    "The Pix code charges R$ 1.024,10, but the invoice's amount is R$ 1.024,09."
  );
});

test('compares the amount of a dynamic code too', () => {
  const pixCode = appendChecksum(`${DYNAMIC_CODE_PREFIX}54041.00`);
  expect(findPixCodeProblem(pixCode, 68900)).toContain('charges R$ 1,00');
});

test('refuses an amount with a decimal comma', () => {
  const pixCode = appendChecksum(`${DYNAMIC_CODE_PREFIX}5406689,00`);
  expect(findPixCodeProblem(pixCode, 68900)).toContain('not a decimal number');
});

test('refuses a code with any one character changed', () => {
  const acceptedCodes = [...VALID_CODE]
    .map((character, index, characters) =>
      characters.with(index, character === '1' ? '2' : '1').join('')
    )
    .filter(pixCode => findPixCodeProblem(pixCode, 68900) === null);
  expect(acceptedCodes).toEqual([]);
});

test('refuses a code truncated at any index', () => {
  const acceptedCodes = [...VALID_CODE]
    .map((_character, index) => VALID_CODE.slice(0, index))
    .filter(pixCode => findPixCodeProblem(pixCode, 68900) === null);
  expect(acceptedCodes).toEqual([]);
});

test('refuses a Pix key given instead of a code', () => {
  expect(findPixCodeProblem('cobranca@example.com', 68900)).toContain(
    'Must be a Pix copy-and-paste code'
  );
});
