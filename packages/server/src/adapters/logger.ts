// JSON logs without secrets or personal data.

import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_ADDRESS = /[\w.%+'-]+@[\w-]+(\.[\w-]+)+/g;

// An allow list: PostgreSQL and SMTP errors carry row values and recipients in
// their other properties.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_ADDRESS, '[redacted]'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false })
): Logger {
  return pino(
    { level, base: null, serializers: { error: serializeError } },
    destination
  );
}
