// Validates a Pix code: id-length-value fields that end in a CRC-16.
//
// `isValidPixPayload` of @brazilian-utils does not fit here: it rejects the
// central bank's recurring-payment codes, its parser hides the amount of a
// dynamic code, and it gives no cause that staff could act on.

import { formatAmount } from '@vaivem/shared';

const FORMAT_INDICATOR_FIELD = '000201';
const PIX_IDENTIFIER = 'br.gov.bcb.pix';
const AMOUNT_FIELD_ID = '54';
const CHECKSUM_FIELD_ID = '63';
const CHECKSUM_LENGTH = 4;
const FIELD_HEADER_LENGTH = 4;
const CRC_POLYNOMIAL = 0x1021;

interface PixField {
  id: string;
  value: string;
}

/** Null when a header is not four digits or a value is truncated. */
function parseFields(pixCode: string): PixField[] | null {
  const fields: PixField[] = [];
  let index = 0;
  while (index < pixCode.length) {
    const valueStart = index + FIELD_HEADER_LENGTH;
    const header = pixCode.slice(index, valueStart);
    if (!/^\d{4}$/.test(header)) return null;

    index = valueStart + Number(header.slice(2));
    if (index > pixCode.length) return null;
    fields.push({
      id: header.slice(0, 2),
      value: pixCode.slice(valueStart, index),
    });
  }
  return fields;
}

/** CRC-16/CCITT-FALSE of the UTF-8 bytes, as four upper-case hex digits. */
export function computePixChecksum(payload: string): string {
  let crc = 0xffff;
  for (const byte of Buffer.from(payload)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc & 0x8000 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(CHECKSUM_LENGTH, '0');
}

function findAmountProblem(
  fieldValue: string,
  amountCents: number
): string | null {
  if (!/^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(fieldValue)) {
    return `The Pix code's amount "${fieldValue}" is not a decimal number.`;
  }
  const codeAmountCents = Math.round(Number(fieldValue) * 100);
  if (codeAmountCents === amountCents) return null;
  return `The Pix code charges ${formatAmount(codeAmountCents)}, but the invoice's amount is ${formatAmount(amountCents)}.`;
}

/** Null when `pixCode` is valid and has no amount or has `amountCents`. */
export function findPixCodeProblem(
  pixCode: string,
  amountCents: number
): string | null {
  if (
    !pixCode.startsWith(FORMAT_INDICATOR_FIELD) ||
    !pixCode.toLowerCase().includes(PIX_IDENTIFIER)
  ) {
    return `Must be a Pix copy-and-paste code, which starts with ${FORMAT_INDICATOR_FIELD} and contains ${PIX_IDENTIFIER}.`;
  }

  const fields = parseFields(pixCode);
  const checksumField = fields?.at(-1);
  if (!fields || checksumField?.id !== CHECKSUM_FIELD_ID) {
    return 'The Pix code is truncated or malformed. Copy it again from the bank.';
  }

  const payload = pixCode.slice(0, -CHECKSUM_LENGTH);
  if (checksumField.value.toUpperCase() !== computePixChecksum(payload)) {
    return "The Pix code's checksum does not match. Copy it again from the bank.";
  }

  const amountField = fields.find(field => field.id === AMOUNT_FIELD_ID);
  return amountField ? findAmountProblem(amountField.value, amountCents) : null;
}
