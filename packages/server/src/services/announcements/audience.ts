// Decides whom an announcement concerns, for push and for the e-mail digest.

import { sql } from 'kysely';

/**
 * A condition on a query that has `announcements` and `users`. Holiday and
 * all-line announcements concern everyone. Others skip a passenger who has
 * lines, by a star or a boarding stop, and none that match.
 */
export const CONCERNS_PASSENGER = sql<boolean>`(
  announcements.category = 'holiday'
  or announcements.line_ids = '{}'
  or (
    select coalesce(bool_or(lines.id = any(announcements.line_ids)), true)
    from (
      select line_id from favorite_lines where user_id = users.id
      union all
      select line_id from stops
      where id in (users.boarding_stop_id, users.return_boarding_stop_id)
    ) as own_lines
    join lines on lines.id = own_lines.line_id and lines.archived_at is null
  )
)`;
