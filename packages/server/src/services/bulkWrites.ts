// Writes any number of rows in one statement, passed as one JSON parameter.

import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database, Tables } from '../database/schema';

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

async function insertRows(
  db: Database,
  table: keyof Tables,
  rows: readonly Record<string, unknown>[],
  buildConflictAction: (columns: string[]) => RawBuilder<unknown>
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.keys(firstRow);
  const names = columns.map(key => [key, convertToSnakeCase(key)] as const);
  const records = rows.map(row =>
    Object.fromEntries(names.map(([key, sqlName]) => [sqlName, row[key]]))
  );
  const columnList = sql.join(columns.map(column => sql.ref(column)));
  await sql`
    insert into ${sql.table(table)} (${columnList})
    select ${columnList} from json_populate_recordset(
      null::${sql.table(table)}, ${JSON.stringify(records)}
    )
    on conflict ${buildConflictAction(columns)}
  `.execute(db);
}

/** Skips the rows that exist. All rows must have the same keys. */
export function insertMissingRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[]
): Promise<void> {
  return insertRows(db, table, rows, () => sql`do nothing`);
}

/** Updates the rows whose id exists. All rows must have the same keys. */
export function upsertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[]
): Promise<void> {
  return insertRows(db, table, rows, columns => {
    const assignments = columns.map(
      column => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`
    );
    return sql`(id) do update set ${sql.join(assignments)}`;
  });
}
