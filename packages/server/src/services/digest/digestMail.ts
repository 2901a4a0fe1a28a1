// The mail that summarises a day's announcements.

import {
  compareLineCodes,
  type Announcement,
  type AnnouncementCategory,
  type Language,
  type User,
} from '@vaivem/shared';
import { DateTime } from 'luxon';
import type { ServerSettings } from '../../config/settings';
import type { MailMessage } from '../../ports';
import { removeControlCharacters } from '../announcements/plainText';
import { renderMail, type MailBlock } from '../mail/renderMail';
import { buildUnsubscribeUrl } from './unsubscribe';

interface DigestText {
  formatSubject(announcementCount: number): string;
  formatLines(lineCodes: string[]): string;
  heading: string;
  categories: Record<AnnouncementCategory, string>;
  allLines: string;
  timeFormat: string;
  reason: string;
  unsubscribe: string;
}

const TEXTS: Record<Language, DigestText> = {
  en: {
    formatSubject: count =>
      count === 1 ? '1 new announcement' : `${count} new announcements`,
    formatLines: codes =>
      `${codes.length === 1 ? 'Line' : 'Lines'} ${codes.join(', ')}`,
    heading: 'Your daily summary',
    categories: {
      delay: 'Delay',
      route_change: 'Route change',
      holiday: 'Holiday',
      general: 'General',
    },
    allLines: 'All lines',
    timeFormat: 'd LLL, HH:mm',
    reason:
      'You get this summary because you switched it on in the Vaivém app. It is sent only on days with news.',
    unsubscribe: 'Unsubscribe',
  },
  'pt-BR': {
    formatSubject: count =>
      count === 1 ? '1 novo aviso' : `${count} novos avisos`,
    formatLines: codes =>
      `${codes.length === 1 ? 'Linha' : 'Linhas'} ${codes.join(', ')}`,
    heading: 'Seu resumo do dia',
    categories: {
      delay: 'Atraso',
      route_change: 'Mudança de rota',
      holiday: 'Feriado',
      general: 'Geral',
    },
    allLines: 'Todas as linhas',
    timeFormat: 'dd/LL, HH:mm',
    reason:
      'Você recebe este resumo porque o ativou no app Vaivém. Ele só é enviado em dias com novidades.',
    unsubscribe: 'Cancelar inscrição',
  },
};

function buildAnnouncementBlocks(
  announcement: Announcement,
  language: Language,
  timeZone: string
): MailBlock[] {
  const text = TEXTS[language];
  const lineCodes = [...announcement.lineCodes].sort(compareLineCodes);
  const details = [
    text.categories[announcement.category],
    lineCodes.length > 0 ? text.formatLines(lineCodes) : text.allLines,
    DateTime.fromISO(announcement.publishedAt, {
      zone: timeZone,
      locale: language,
    }).toFormat(text.timeFormat),
  ];
  return [
    { kind: 'subheading', text: removeControlCharacters(announcement.title) },
    { kind: 'note', text: details.join(' · ') },
    { kind: 'paragraph', text: removeControlCharacters(announcement.body) },
  ];
}

export function renderDigestMail(
  settings: ServerSettings,
  { id, email, language }: Pick<User, 'id' | 'email' | 'language'>,
  announcements: readonly Announcement[]
): MailMessage {
  const { operator } = settings;
  const text = TEXTS[language];
  const unsubscribeUrl = buildUnsubscribeUrl(settings, id);
  const mail = renderMail({
    to: email,
    subject: `${operator.name}: ${text.formatSubject(announcements.length)}`,
    language,
    operatorName: operator.name,
    blocks: [
      { kind: 'heading', text: text.heading },
      ...announcements.flatMap(announcement =>
        buildAnnouncementBlocks(announcement, language, operator.timeZone)
      ),
      { kind: 'note', text: text.reason },
      { kind: 'link', text: text.unsubscribe, url: unsubscribeUrl },
    ],
  });
  return {
    ...mail,
    // RFC 8058: the mail client's own button posts to this address.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
