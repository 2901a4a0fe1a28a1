// The account's background jobs.

import { idSchema } from '@vaivem/shared';
import { z } from 'zod';
import {
  SEND_DATA_EXPORT_JOB,
  sendDataExport,
} from '../services/account/dataExport';
import type { Job } from './job';

const payloadSchema = z.object({ userId: idSchema });

export const accountJobs: Job[] = [
  {
    name: SEND_DATA_EXPORT_JOB,
    run: (context, payload) =>
      sendDataExport(context, payloadSchema.parse(payload).userId),
  },
];
