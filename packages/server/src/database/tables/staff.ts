// Row types of the staff tables.

import type { Generated, JSONColumnType } from 'kysely';

export interface StaffTables {
  staffKeys: {
    id: Generated<string>;
    name: string;
    keyHash: string;
    createdAt: string;
    revokedAt: string | null;
  };
  auditEntries: {
    id: Generated<number>;
    actor: string;
    action: string;
    details: JSONColumnType<Record<string, unknown>>;
    createdAt: string;
  };
}
