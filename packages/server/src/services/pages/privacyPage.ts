// The privacy page, which states what the server and the app store.

import type { Language } from '@vaivem/shared';
import { getPageUrl, getTranslationLink } from './pageLinks';
import { renderPage, type PageBlock } from './renderPage';

interface PrivacyText {
  title: string;
  formatIntroduction(operatorName: string): string;
  sections: { heading: string; items: string[] }[];
  deletionLink: string;
}

const TEXTS: Record<Language, PrivacyText> = {
  en: {
    title: 'Privacy policy',
    formatIntroduction: operatorName =>
      `${operatorName} runs your charter bus service and is responsible for the data described here. It is used to provide that service. The app has no advertising and no usage tracking.`,
    sections: [
      {
        heading: 'What is stored',
        items: [
          'Your name, e-mail address, phone number and language, and your Google account’s identifier if you sign in with Google.',
          'The boarding address and stops that you choose, your starred lines and your communication preferences.',
          'Each signed-in device’s model, sign-in method and last use, and its notification token if you allow notifications.',
          'Your incident reports with their replies, and which announcements you have read.',
          'The invoices that the operator issues to your e-mail address.',
        ],
      },
      {
        heading: 'What is not stored',
        items: [
          'Your location. If you allow it, the map shows it on your phone. It is never sent to the operator.',
          'Passwords, card numbers and bank details. The app never asks for them.',
        ],
      },
      {
        heading: 'Who else handles it',
        items: [
          'The operator’s staff read your reports, with your contact details, to answer them.',
          'The operator’s e-mail and notification providers deliver messages to you.',
          'Google confirms who you are if you sign in with Google. Google or Apple supplies the map, and so sees the area that you view.',
          'If crash reporting is enabled, Sentry receives the technical details of a crash, without your profile or what you typed.',
        ],
      },
      {
        heading: 'For how long',
        items: [
          'Your account’s data stays until you delete the account.',
          'A sign-in code expires after 10 minutes, and a session after 30 days without use.',
          'To limit abuse, a keyed hash of your e-mail and IP addresses is kept for up to 2 hours.',
          'After deletion, the operator keeps your invoices as its financial records, detached from your account, and your reports without your name or their text.',
        ],
      },
      {
        heading: 'Your choices',
        items: [
          'Correct your data at any time in Profile.',
          'Get a copy of your data, end a session or delete your account in Profile › Security.',
        ],
      },
    ],
    deletionLink: 'Delete your account without the app',
  },
  'pt-BR': {
    title: 'Política de privacidade',
    formatIntroduction: operatorName =>
      `${operatorName} opera o seu fretado e responde pelos dados descritos aqui. Eles são usados para prestar esse serviço. O app não tem publicidade nem rastreamento de uso.`,
    sections: [
      {
        heading: 'O que é guardado',
        items: [
          'Seu nome, e-mail, telefone e idioma, e o identificador da sua Conta do Google, se você entrar com o Google.',
          'O endereço e os pontos de embarque que você escolher, suas linhas favoritas e suas preferências de comunicação.',
          'O modelo, a forma de acesso e o último uso de cada aparelho conectado, e seu token de notificação, se você permitir notificações.',
          'Suas ocorrências com as respostas, e quais avisos você leu.',
          'As faturas que a operadora emite para o seu e-mail.',
        ],
      },
      {
        heading: 'O que não é guardado',
        items: [
          'Sua localização. Se você permitir, o mapa a mostra no seu celular. Ela nunca é enviada à operadora.',
          'Senhas, números de cartão e dados bancários. O app nunca os pede.',
        ],
      },
      {
        heading: 'Quem mais trata os dados',
        items: [
          'A equipe da operadora lê suas ocorrências, com seus dados de contato, para respondê-las.',
          'Os provedores de e-mail e de notificações da operadora entregam as mensagens a você.',
          'O Google confirma quem você é, se você entrar com o Google. O Google ou a Apple fornece o mapa e, por isso, vê a região que você consulta.',
          'Se os relatórios de falha estiverem ativos, o Sentry recebe os detalhes técnicos de uma falha, sem o seu perfil nem o que você digitou.',
        ],
      },
      {
        heading: 'Por quanto tempo',
        items: [
          'Os dados da sua conta ficam guardados até você excluí-la.',
          'Um código de acesso expira em 10 minutos, e uma sessão, após 30 dias sem uso.',
          'Para limitar abusos, um hash do seu e-mail e do seu endereço IP fica guardado por até 2 horas.',
          'Após a exclusão, a operadora mantém suas faturas como registro financeiro, desvinculadas da conta, e suas ocorrências sem o seu nome nem o texto.',
        ],
      },
      {
        heading: 'Suas escolhas',
        items: [
          'Corrija seus dados a qualquer momento em Perfil.',
          'Peça uma cópia dos seus dados, encerre uma sessão ou exclua sua conta em Perfil › Segurança.',
        ],
      },
    ],
    deletionLink: 'Excluir sua conta sem o app',
  },
};

export function renderPrivacyPage(
  language: Language,
  operatorName: string
): string {
  const text = TEXTS[language];
  return renderPage({
    language,
    operatorName,
    title: text.title,
    blocks: [
      { kind: 'paragraph', text: text.formatIntroduction(operatorName) },
      ...text.sections.flatMap(({ heading, items }): PageBlock[] => [
        { kind: 'heading', text: heading },
        { kind: 'list', items },
      ]),
      {
        kind: 'link',
        text: text.deletionLink,
        url: getPageUrl('delete-account', language),
      },
    ],
    footerLinks: [getTranslationLink('privacy', language)],
  });
}
