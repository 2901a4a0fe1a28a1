// Every migration, by name. A released migration is never edited.

import type { Migration } from 'kysely';
import * as timetable from './0001_timetable';
import * as accounts from './0002_accounts';
import * as staff from './0003_staff';
import * as incidents from './0004_incidents';
import * as announcements from './0005_announcements';
import * as invoices from './0006_invoices';

export const migrations: Record<string, Migration> = {
  '0001_timetable': timetable,
  '0002_accounts': accounts,
  '0003_staff': staff,
  '0004_incidents': incidents,
  '0005_announcements': announcements,
  '0006_invoices': invoices,
};
