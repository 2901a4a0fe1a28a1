// Turns what was typed or pasted into the code field into its digits.

import { EMAIL_CODE_LENGTH } from '@vaivem/shared';

/** Digits that do not fit after `previousCode` replace it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const hasOverflow =
    digits.length > EMAIL_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = hasOverflow ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + EMAIL_CODE_LENGTH);
}
