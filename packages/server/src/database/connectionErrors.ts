// Tells a temporary database failure from a faulty query.

const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// Connection exception, insufficient resources, operator intervention, deadlock.
const OUTAGE_SQLSTATE = /^(08|53|57|40P01)/;

// pg gives these errors no code.
const CLIENT_ERROR_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout (exceeded|expired)|^Query read timeout/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    SOCKET_ERROR_CODES.has(code) ||
    OUTAGE_SQLSTATE.test(code) ||
    CLIENT_ERROR_MESSAGE.test(error.message)
  );
}
