// The workbench's own routes: operator, trips, inbox and the device's network.

import express, { Router } from 'express';
import type { ServiceContext } from '../../packages/server/src/services/context';
import {
  networkStateSchema,
  tripFilterSchema,
  type InboxMail,
} from '../workbenchContract';
import type { DeviceNetwork } from './deviceNetwork';
import type { CaughtMail } from './mailCatcher';
import { listWorkbenchTrips } from './workbenchTrips';

const INBOX_SIZE = 30;

interface WorkbenchDependencies {
  context: ServiceContext;
  mails: readonly CaughtMail[];
  deviceNetwork: DeviceNetwork;
}

function serializeMail(mail: CaughtMail, index: number): InboxMail {
  return {
    id: index,
    recipient: mail.recipient,
    subject: mail.subject ?? '',
    sentAt: mail.date?.toISOString() ?? null,
    html: mail.html || (mail.textAsHtml ?? ''),
    attachmentNames: mail.attachments.map(
      ({ filename }) => filename ?? 'attachment'
    ),
  };
}

export function createWorkbenchRouter({
  context,
  mails,
  deviceNetwork,
}: WorkbenchDependencies): Router {
  return Router()
    .get('/operator', (_request, response) => response.json(context.operator))
    .get('/trips', async (request, response) => {
      const filter = tripFilterSchema.safeParse(request.query);
      if (!filter.success) return response.sendStatus(400);
      return response.json(await listWorkbenchTrips(context, filter.data));
    })
    .get('/mails', (_request, response) =>
      response.json(mails.map(serializeMail).slice(-INBOX_SIZE).reverse())
    )
    .get('/mails/:id/attachments/:index', ({ params }, response) => {
      const attachment =
        mails[Number(params.id)]?.attachments[Number(params.index)];
      if (!attachment) return response.sendStatus(404);
      return response.attachment(attachment.filename).send(attachment.content);
    })
    .put('/network', express.json(), (request, response) => {
      const state = networkStateSchema.safeParse(request.body);
      if (!state.success) return response.sendStatus(400);
      deviceNetwork.setOnline(state.data.isOnline);
      return response.sendStatus(204);
    });
}
