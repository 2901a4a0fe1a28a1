// E-mails the passenger a JSON copy of their data, from the job queue.

import type { Language } from '@vaivem/shared';
import type { MailMessage } from '../../ports';
import {
  getReadState,
  listAnnouncementReads,
} from '../announcements/readMarks';
import { listSessions } from '../auth/sessions';
import {
  getTimestamp,
  type ServerContext,
  type ServiceContext,
} from '../context';
import { exportIncidents } from '../incidents/accountData';
import { exportInvoices } from '../invoices/accountData';
import { enqueueJobs, getUserJobKey } from '../jobQueue';
import { renderMail } from '../mail/renderMail';
import { getOperatorDate } from '../operator/operatorTime';
import type { RateLimit } from '../rateLimiter';
import { getPreferences } from './preferences';
import { getUser } from './users';

export const SEND_DATA_EXPORT_JOB = 'send_data_export';

const EXPORTS_PER_USER: RateLimit = {
  name: 'data_exports_per_user',
  maxCount: 3,
  windowSeconds: 3600,
};

const TEXTS: Record<Language, Record<'subject' | 'body' | 'note', string>> = {
  en: {
    subject: 'A copy of your Vaivém data',
    body: 'The attached JSON file holds your profile, preferences, starred lines, devices, incident reports, read announcements and invoices.',
    note: 'If you did not ask for it, open Profile › Security in the app and sign out of all sessions.',
  },
  'pt-BR': {
    subject: 'Uma cópia dos seus dados do Vaivém',
    body: 'O arquivo JSON em anexo contém seu perfil, preferências, linhas favoritas, aparelhos, ocorrências, avisos lidos e faturas.',
    note: 'Se você não pediu esta cópia, abra Perfil › Segurança no app e saia de todas as sessões.',
  },
};

export async function requestDataExport(
  { db, rateLimiter }: ServerContext,
  userId: string
): Promise<void> {
  await rateLimiter.consume(EXPORTS_PER_USER, userId);
  await enqueueJobs(db, [
    {
      name: SEND_DATA_EXPORT_JOB,
      payload: { userId },
      key: getUserJobKey(userId, SEND_DATA_EXPORT_JOB),
    },
  ]);
}

async function collectUserRecords(
  context: ServiceContext,
  userId: string
): Promise<object> {
  return {
    preferences: await getPreferences(context, userId),
    // Unlike GET /favorites, this includes the stars on archived lines.
    favoriteLines: await context.db
      .selectFrom('favoriteLines')
      .innerJoin('lines', 'lines.id', 'favoriteLines.lineId')
      .select(['lineId', 'lines.code as lineCode', 'favoriteLines.createdAt'])
      .where('userId', '=', userId)
      .execute(),
    sessions: await listSessions(context, userId),
    pushTokens: await context.db
      .selectFrom('pushTokens')
      .select(['sessionId', 'platform', 'updatedAt'])
      .where('userId', '=', userId)
      .execute(),
    incidents: await exportIncidents(context, userId),
    announcementReads: await listAnnouncementReads(context, userId),
    announcementReadState: await getReadState(context, userId),
    invoices: await exportInvoices(context, userId),
  };
}

async function buildExportMail(
  context: ServiceContext,
  userId: string
): Promise<MailMessage> {
  const user = await getUser(context, userId);
  const googleLink = await context.db
    .selectFrom('users')
    .select('googleSubject')
    .where('id', '=', userId)
    .executeTakeFirst();
  const data = {
    exportedAt: getTimestamp(context.clock),
    profile: { ...user, ...googleLink },
    ...(await collectUserRecords(context, userId)),
  };
  const { subject, body, note } = TEXTS[user.language];
  return {
    ...renderMail({
      to: user.email,
      subject,
      language: user.language,
      operatorName: context.operator.name,
      blocks: [
        { kind: 'heading', text: subject },
        { kind: 'paragraph', text: body },
        { kind: 'note', text: note },
      ],
    }),
    attachments: [
      {
        filename: `vaivem-${getOperatorDate(context)}.json`,
        contentType: 'application/json',
        content: JSON.stringify(data, null, 2),
      },
    ],
  };
}

export async function sendDataExport(
  context: ServerContext,
  userId: string
): Promise<void> {
  try {
    await context.mailer.send(await buildExportMail(context, userId));
  } catch (error) {
    // Deletion cannot remove a running job, and a failed one stays in the
    // queue. The lock waits for a deletion in progress.
    const user = await context.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forKeyShare()
      .executeTakeFirst();
    if (user) throw error;
  }
}
