// Phone numbers are accepted as people type them and stored in E.164.

import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_COUNTRY = 'BR';
const MIN_BRAZILIAN_DIGIT_COUNT = 10;

/** The E.164 form of `text`, or null when it is not a complete number. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  if (!phone?.isValid()) return null;
  // Shorter Brazilian numbers are valid only as service numbers, such as 4004.
  const lacksAreaCode =
    phone.country === DEFAULT_COUNTRY &&
    phone.nationalNumber.length < MIN_BRAZILIAN_DIGIT_COUNT;
  return lacksAreaCode ? null : phone.number;
}

export function formatPhone(e164Phone: string): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) return e164Phone;
  return phone.country === DEFAULT_COUNTRY
    ? phone.formatNational()
    : phone.formatInternational();
}
