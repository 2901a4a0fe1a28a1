// The typed database. Names are camelCase here and snake_case in SQL;
// `timestamptz` and `date` columns are ISO 8601 strings.

import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { AnnouncementTables } from './tables/announcements';
import type { IncidentTables } from './tables/incidents';
import type { InvoiceTables } from './tables/invoices';
import type { StaffTables } from './tables/staff';
import type { TimetableTables } from './tables/timetable';

export interface Tables
  extends
    AccountTables,
    AnnouncementTables,
    IncidentTables,
    InvoiceTables,
    StaffTables,
    TimetableTables {}

export type Database = Kysely<Tables>;
