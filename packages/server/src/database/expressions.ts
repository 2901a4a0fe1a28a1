// SQL fragments that several services use.

import { sql, type RawBuilder } from 'kysely';

/**
 * For `where(column, '=', matchAny(values))`. Unlike `in`, it takes one
 * parameter, so `values` can be empty or longer than the parameter limit.
 */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}
