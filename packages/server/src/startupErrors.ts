// One-line remedies for the usual reasons that an entry point cannot start.

import { SettingsError } from './config/settings';
import { isConnectionError } from './database/connectionErrors';

const PASSWORD_REMEDY =
  'Put the user and password in DATABASE_URL: postgres://user:password@host:5432/database.';

const REMEDY_BY_CODE: Record<string, string> = {
  '28P01': PASSWORD_REMEDY,
  '28000':
    'Create the role (createuser --createdb NAME) or name another in DATABASE_URL.',
  '3D000': 'Create it (createdb NAME) or name another in DATABASE_URL.',
  '42501':
    'Grant the permission (ALTER ROLE NAME CREATEDB, or make the role own the database) or name another role in DATABASE_URL.',
};

/** Returns null for an error that has no known remedy. */
export function describeStartupError(error: unknown): string | null {
  if (error instanceof SettingsError) return error.message;
  if (!(error instanceof Error)) return null;

  const code = 'code' in error ? String(error.code) : '';
  if ('syscall' in error && error.syscall === 'listen') {
    return `${error.message}. Stop the process that uses the port, or set PORT and HOST.`;
  }
  // pg reports a missing password from its SASL client, without a code.
  const remedy = error.message.startsWith('SASL')
    ? PASSWORD_REMEDY
    : REMEDY_BY_CODE[code];
  if (remedy) return `PostgreSQL refused: ${error.message}. ${remedy}`;
  if (isConnectionError(error)) {
    return `PostgreSQL is unreachable (${error.message || code}). Start it, or set DATABASE_URL to its address.`;
  }
  return null;
}
