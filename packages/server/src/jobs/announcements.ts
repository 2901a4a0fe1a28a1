// Jobs that deliver announcements by push and by e-mail.

import { dateSchema, idSchema } from '@vaivem/shared';
import { z } from 'zod';
import { ENQUEUE_PUSH_JOB } from '../services/announcements/announcements';
import {
  enqueueDigests,
  SEND_DIGEST_JOB,
  sendDigest,
} from '../services/digest/digests';
import {
  enqueuePushBatches,
  SEND_PUSH_JOB,
} from '../services/push/pushAudience';
import { sendPushBatch } from '../services/push/pushDelivery';
import type { Job } from './job';

const announcementPayloadSchema = z.object({ announcementId: idSchema });
const batchPayloadSchema = announcementPayloadSchema.extend({
  batchIndex: z.int32(),
});
const digestPayloadSchema = z.object({ userId: idSchema, date: dateSchema });

export const announcementJobs: Job[] = [
  {
    name: ENQUEUE_PUSH_JOB,
    run: (context, payload) =>
      enqueuePushBatches(
        context,
        announcementPayloadSchema.parse(payload).announcementId
      ),
  },
  {
    name: SEND_PUSH_JOB,
    run: (context, payload) =>
      sendPushBatch(context, batchPayloadSchema.parse(payload)),
  },
  {
    name: 'enqueue_digests',
    // Hourly, because the schedule is in UTC and the digest hour is local.
    schedule: '0 * * * *',
    run: enqueueDigests,
  },
  {
    name: SEND_DIGEST_JOB,
    run: (context, payload) =>
      sendDigest(context, digestPayloadSchema.parse(payload)),
  },
];
