// Sends one batch of an announcement's notifications. A device leaves the batch
// as soon as it is reached, so a retry sends to the others alone.

import {
  DAY_MS,
  HOUR_MS,
  type Announcement,
  type AnnouncementCategory,
} from '@vaivem/shared';
import pTimeout from 'p-timeout';
import { matchAny } from '../../database/expressions';
import type { PushNotification, PushSender } from '../../ports';
import { getAnnouncement } from '../announcements/announcements';
import {
  buildExcerpt,
  removeControlCharacters,
} from '../announcements/plainText';
import type { ServerContext, ServiceContext } from '../context';
import { selectAudience, type PushDevice } from './pushAudience';

const CONCURRENT_SEND_COUNT = 50;
const SEND_TIMEOUT_MS = 10_000;
// Push services limit a whole payload to 4 KB.
const MAX_BODY_BYTES = 400;

// News of a delay misleads once the bus has gone.
const TIME_TO_LIVE_MS: Record<AnnouncementCategory, number> = {
  delay: HOUR_MS,
  route_change: DAY_MS,
  holiday: DAY_MS,
  general: DAY_MS,
};

interface PushBatch {
  announcementId: string;
  batchIndex: number;
}

type PushContent = Omit<PushNotification, 'token' | 'platform'>;

interface SendResult {
  device: PushDevice;
  outcome: 'accepted' | 'unregistered' | 'failed';
  error?: unknown;
}

function hasExpired(
  { clock }: ServiceContext,
  announcement: Announcement
): boolean {
  const ageMs = clock.now().getTime() - Date.parse(announcement.publishedAt);
  return ageMs > TIME_TO_LIVE_MS[announcement.category];
}

/** Applies the audience again: a passenger can opt out before a retry. */
function listPendingDevices(
  context: ServiceContext,
  announcement: Announcement,
  batchIndex: number
): Promise<PushDevice[]> {
  return selectAudience(context, announcement)
    .innerJoin(
      'pendingPushes',
      'pendingPushes.sessionId',
      'pushTokens.sessionId'
    )
    .where('pendingPushes.announcementId', '=', announcement.id)
    .where('pendingPushes.batchIndex', '=', batchIndex)
    .execute();
}

async function sendToDevice(
  pushSender: PushSender,
  device: PushDevice,
  content: PushContent
): Promise<SendResult> {
  const { token, platform } = device;
  try {
    const outcome = await pTimeout(
      pushSender.send({ token, platform, ...content }),
      { milliseconds: SEND_TIMEOUT_MS }
    );
    return { device, outcome };
  } catch (error) {
    return { device, outcome: 'failed', error };
  }
}

async function recordResults(
  { db }: ServiceContext,
  batch: PushBatch,
  results: readonly SendResult[]
): Promise<void> {
  const settledSessionIds = results
    .filter(result => result.outcome !== 'failed')
    .map(result => result.device.sessionId);
  await db
    .deleteFrom('pendingPushes')
    .where(({ and }) => and(batch))
    .where('sessionId', '=', matchAny(settledSessionIds))
    .execute();

  const unregisteredTokens = results
    .filter(result => result.outcome === 'unregistered')
    .map(result => result.device.token);
  if (unregisteredTokens.length === 0) return;
  await db
    .deleteFrom('pushTokens')
    .where('token', '=', matchAny(unregisteredTokens))
    .execute();
}

/** Rejects when a device was not reached, which makes the queue retry. */
export async function sendPushBatch(
  context: ServerContext,
  batch: PushBatch
): Promise<void> {
  const { db, pushSender } = context;
  if (!pushSender) throw new Error('This instance has no push sender.');

  const announcement = await getAnnouncement(context, batch.announcementId);
  const content = {
    announcementId: announcement.id,
    title: removeControlCharacters(announcement.title),
    body: buildExcerpt(announcement.body, MAX_BODY_BYTES),
  };
  const devices = hasExpired(context, announcement)
    ? []
    : await listPendingDevices(context, announcement, batch.batchIndex);

  let firstFailure: SendResult | undefined;
  while (devices.length > 0) {
    const results = await Promise.all(
      devices
        .splice(0, CONCURRENT_SEND_COUNT)
        .map(device => sendToDevice(pushSender, device, content))
    );
    await recordResults(context, batch, results);
    const failures = results.filter(result => result.outcome === 'failed');
    firstFailure ??= failures[0];
    // The push service is down: free the worker instead of timing out again.
    if (failures.length === results.length) break;
  }
  if (firstFailure) throw firstFailure.error;

  await db
    .deleteFrom('pendingPushes')
    .where(({ and }) => and(batch))
    .execute();
}
