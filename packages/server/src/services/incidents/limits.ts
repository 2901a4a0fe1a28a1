// Limits on a passenger's reports and replies per rolling hour. They count the
// stored rows, so a replay or a rejected request is never charged.

import { HOUR_MS } from '@vaivem/shared';
import type { Clock } from '../../ports';
import type { ServiceContext } from '../context';
import { RateLimitError } from '../errors';

const MAX_REPORTS_PER_HOUR = 10;
const MAX_REPLIES_PER_HOUR = 30;

// A limit of N is reached while the Nth newest row is under an hour old.
function assertOutsideWindow(
  clock: Clock,
  row: { createdAt: string } | undefined
): void {
  if (!row) return;
  const remainingMs =
    Date.parse(row.createdAt) + HOUR_MS - clock.now().getTime();
  if (remainingMs > 0) throw new RateLimitError(remainingMs);
}

/** Requires `lockUser`. */
export async function enforceReportLimit(
  { db, clock }: ServiceContext,
  userId: string
): Promise<void> {
  const oldestCountedReport = await db
    .selectFrom('incidents')
    .select('createdAt')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .offset(MAX_REPORTS_PER_HOUR - 1)
    .limit(1)
    .executeTakeFirst();
  assertOutsideWindow(clock, oldestCountedReport);
}

/** Requires `lockUser`. */
export async function enforceReplyLimit(
  { db, clock }: ServiceContext,
  userId: string
): Promise<void> {
  const oldestCountedReply = await db
    .selectFrom('incidentReplies')
    .innerJoin('incidents', 'incidents.id', 'incidentId')
    .select('incidentReplies.createdAt')
    .where('userId', '=', userId)
    .where('authorRole', '=', 'passenger')
    .orderBy('incidentReplies.createdAt', 'desc')
    .offset(MAX_REPLIES_PER_HOUR - 1)
    .limit(1)
    .executeTakeFirst();
  assertOutsideWindow(clock, oldestCountedReply);
}
