// The account's background jobs.

import { idSchema } from '@vaivem/shared';
import { z } from 'zod';
import {
  DATA_EXPORT_JOB_NAME,
  sendDataExport,
} from '../services/account/dataExport';
import type { Job } from './job';

const payloadSchema = z.object({ userId: idSchema });

export const accountJobs: Job[] = [
  {
    name: DATA_EXPORT_JOB_NAME,
    run: (context, payload) =>
      sendDataExport(context, payloadSchema.parse(payload).userId),
  },
];
