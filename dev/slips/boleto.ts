// The numbers of a sample boleto. Their check digits are valid, but no bank
// has the code 000, so nobody can pay one.

import { DAY_MS } from '@vaivem/shared';

const BANK_AND_CURRENCY_CODE = '0009';
const FREE_FIELD = '0'.repeat(25);
// The due-date factor reached 9999 and restarted at 1000 on this date.
const FACTOR_RESTART_DATE = '2025-02-22';
const FIRST_FACTOR = 1000;
const FACTOR_CYCLE_DAYS = 9000;

interface BoletoNumbers {
  /** The 44 digits that the bars encode. */
  barcode: string;
  /** The 47 digits that a payer types, grouped as banks print them. */
  typeableLine: string;
}

function getDueDateFactor(dueDate: string): number {
  const dayCount =
    (Date.parse(dueDate) - Date.parse(FACTOR_RESTART_DATE)) / DAY_MS;
  return FIRST_FACTOR + ((dayCount + FACTOR_CYCLE_DAYS) % FACTOR_CYCLE_DAYS);
}

/** `index` counts from the rightmost digit. */
function sumDigits(
  digits: string,
  getTerm: (digit: number, index: number) => number
): number {
  return [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + getTerm(Number(digit), index), 0);
}

function computeModulo11Digit(digits: string): number {
  const sum = sumDigits(digits, (digit, index) => digit * (2 + (index % 8)));
  const checkDigit = 11 - (sum % 11);
  return checkDigit > 9 ? 1 : checkDigit;
}

/** Appends the modulo 10 check digit and inserts the dot. */
function formatLineField(digits: string): string {
  const sum = sumDigits(digits, (digit, index) => {
    const product = index % 2 === 0 ? digit * 2 : digit;
    return product > 9 ? product - 9 : product;
  });
  return `${digits.slice(0, 5)}.${digits.slice(5)}${(10 - (sum % 10)) % 10}`;
}

export function buildBoletoNumbers(
  amountCents: number,
  dueDate: string
): BoletoNumbers {
  const factorAndAmount =
    getDueDateFactor(dueDate) + String(amountCents).padStart(10, '0');
  const checkDigit = computeModulo11Digit(
    BANK_AND_CURRENCY_CODE + factorAndAmount + FREE_FIELD
  );
  return {
    barcode: BANK_AND_CURRENCY_CODE + checkDigit + factorAndAmount + FREE_FIELD,
    typeableLine: [
      formatLineField(BANK_AND_CURRENCY_CODE + FREE_FIELD.slice(0, 5)),
      formatLineField(FREE_FIELD.slice(5, 15)),
      formatLineField(FREE_FIELD.slice(15)),
      checkDigit,
      factorAndAmount,
    ].join(' '),
  };
}
